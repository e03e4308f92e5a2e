import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './advance-time';

/** Drags the open dial by `changeX` points; a negative distance raises the value. */
export async function dragDial(changeX: number, velocityX = 0): Promise<void> {
  const events: Record<string, number>[] = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: changeX },
    { state: State.END, translationX: changeX, velocityX },
  ];
  await act(() => fireGestureHandler(getByGestureTestId('dial-pan'), events));
  await advanceTime(250);
}
