import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './advance-time';

export async function tapScriptText(): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId('script-tap')));
  await advanceTime(0);
}
