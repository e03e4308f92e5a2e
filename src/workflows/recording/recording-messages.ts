import { getErrorCode } from '@/domain/get-error-code';
import type { Take } from '@/domain/take/take';
import { formatTimecode } from '@/domain/text/format-duration';
import type { EngineErrorCode, RecordingResult, StopReason } from '@capture-engine/contract';

const STOP_CAUSES: Record<Exclude<StopReason, 'requested'>, string> = {
  backgrounded: 'Recording stopped when you left the app',
  phone_call: 'Recording stopped for a call',
  camera_interrupted: 'The camera was interrupted',
  writer_failed: 'Recording stopped unexpectedly',
  drive_removed: 'Drive disconnected',
  storage_full: 'Storage is full',
  low_battery: 'Battery is almost empty',
  critical_heat: 'The phone is too hot',
};

const START_FAILURE_MESSAGES: Partial<Record<EngineErrorCode, string>> = {
  ERR_STORAGE_FULL: 'Storage nearly full',
  ERR_DRIVE_REQUIRED: 'This format needs an external drive.',
  ERR_DRIVE_UNAVAILABLE: 'The drive isn’t connected.',
  ERR_CAMERA_UNAVAILABLE: 'The camera isn’t available right now.',
};

/** Returns null when the user stopped the recording and it was saved. */
export function getStopMessage(result: RecordingResult): string | null {
  const { stopReason, capturedDurationMs, error } = result;
  if (stopReason === 'requested' && !error) {
    return capturedDurationMs > 0 ? null : 'That take was too short to save.';
  }
  const cause = STOP_CAUSES[stopReason === 'requested' ? 'writer_failed' : stopReason];
  return capturedDurationMs > 0
    ? `${cause}; take saved up to ${formatTimecode(capturedDurationMs)}`
    : `${cause}; nothing was recorded`;
}

export function getStartFailureMessage(error: unknown): string {
  const code = getErrorCode(error);
  return (code && START_FAILURE_MESSAGES[code]) ?? 'Couldn’t start recording. Try again.';
}

export function getPhotoFailureMessage(error: unknown, { rawPath }: Take): string {
  const code = getErrorCode(error);
  if (code === 'ERR_UNSUPPORTED_CONFIGURATION' && rawPath !== null) {
    return 'RAW doesn’t work at this zoom or shutter time. Change it, or turn off RAW.';
  }
  return (code && START_FAILURE_MESSAGES[code]) ?? 'Couldn’t take the photo. Try again.';
}
