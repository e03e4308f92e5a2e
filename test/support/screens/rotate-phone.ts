import { act } from '@testing-library/react-native';

import type { Orientation } from '@capture-engine/contract';

import { advanceTime } from './advance-time';
import type { FakeServices } from '../../fakes/create-fake-services';

/** Turns the phone and holds it there for one second. */
export async function rotatePhone(services: FakeServices, orientation: Orientation): Promise<void> {
  await act(() => services.motion.setOrientation(orientation));
  await advanceTime(1000);
}
