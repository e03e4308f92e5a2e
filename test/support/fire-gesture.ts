import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './advance-time';

/** Performs the gesture that has `testId`, and settles the promises that follow. */
export async function fireGesture(testId: string, events: Record<string, number>[] = []) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}
