import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advance-time';

/** Presses the button with the accessible `name`, and settles the promises that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}
