import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advance-time';

/** Presses a mode chip, and waits until the people in view are tracked. */
export async function selectMode(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(1000);
}
