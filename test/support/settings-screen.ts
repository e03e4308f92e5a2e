import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advance-time';
import type { LaunchOptions } from './launch-workflows';
import { renderApp } from './render-app';

/** Long enough for a picker to fade out. */
const PICKER_ANIMATION_MS = 500;

export function renderSettings(options: LaunchOptions = {}) {
  return renderApp({ ...options, initialUrl: '/settings' });
}

export async function pressOption(role: 'radio' | 'switch', name: string): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(PICKER_ANIMATION_MS);
}
