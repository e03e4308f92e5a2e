import { fireEvent, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { advanceTime } from './advance-time';

/** Long enough for a picker to fade out, or for the camera to apply a change. */
const TRANSITION_MS = 500;

async function pressElement(element: TestInstance, settlingMs: number): Promise<void> {
  await fireEvent.press(element);
  await advanceTime(settlingMs);
}

/** Presses the button with the accessible `name`, and settles the promises that follow. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }), 0);
}

export function pressOption(role: 'radio' | 'switch', name: string): Promise<void> {
  return pressElement(screen.getByRole(role, { name }), TRANSITION_MS);
}

/** Also finds a tracking ring, whose animated `display` stays `none` under the Reanimated mock. */
export function pressControl(label: string): Promise<void> {
  return pressElement(screen.getByLabelText(label, { includeHiddenElements: true }), TRANSITION_MS);
}

/** Presses a mode chip, and waits until the people in view are tracked. */
export function selectMode(name: string): Promise<void> {
  return pressElement(screen.getByRole('tab', { name }), 1000);
}

/** Buys from the open Pro sheet, and waits until the sheet has closed. */
export function buyPro(): Promise<void> {
  return pressElement(screen.getByRole('button', { name: 'Buy Pro · $19.99' }), 3000);
}

export async function fireAccessibilityAction(
  element: TestInstance,
  actionName: string,
): Promise<void> {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
