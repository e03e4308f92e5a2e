import { act } from '@testing-library/react-native';

import { advanceTime } from './advance-time';
import { pressButton } from './controls';
import type { FakeServices } from '../../fakes/create-fake-services';

/** A fake render takes one second. */
export const HALF_RENDER_MS = 500;
export const FULL_PROCESSING_MS = 3000;

/** Records from the Camera screen, then lets `processingMs` pass. */
export async function recordTake(durationMs: number, processingMs = FULL_PROCESSING_MS) {
  await pressButton('Record');
  await advanceTime(durationMs);
  await pressButton('Stop recording');
  await advanceTime(processingMs);
}

/** Connects the drive, records to it and unplugs it after `durationMs`. */
export async function recordUntilDriveRemoval({ storage }: FakeServices, durationMs: number) {
  await act(() => storage.connectDrive());
  await advanceTime(0);
  await pressButton('Record');
  await advanceTime(durationMs);
  await act(() => storage.disconnectDrive());
  await advanceTime(HALF_RENDER_MS);
}
