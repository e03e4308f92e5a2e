import { advanceTime } from './advance-time';
import { pressButton } from './press-button';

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
