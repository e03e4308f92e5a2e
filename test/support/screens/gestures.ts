import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './advance-time';

/** Performs the gesture that has `testId`, and settles the promises that follow. */
export async function fireGesture(testId: string, events: Record<string, number>[] = []) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}

/** Drags the open dial by `changeX` points; a negative distance raises the value. */
export async function dragDial(changeX: number, velocityX = 0): Promise<void> {
  await fireGesture('dial-pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: changeX },
    { state: State.END, translationX: changeX, velocityX },
  ]);
  await advanceTime(250);
}
