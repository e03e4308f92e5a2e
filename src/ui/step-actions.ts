import type { AccessibilityActionEvent } from 'react-native';

/** The `accessibilityActions` of a control with the role `adjustable`. */
export const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function getStepDirection({ nativeEvent }: AccessibilityActionEvent): 1 | -1 {
  return nativeEvent.actionName === 'increment' ? 1 : -1;
}
