import type { RecordingResult } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';

/**
 * Resolves with the result of a recording whose `onRecordingFinished` was lost while JavaScript was
 * suspended, or with null when it is not known to have ended.
 */
export async function findMissedResult(
  { services, diagnosticsLog }: RecorderDependencies,
  takeId: string,
  elapsedMs: number,
): Promise<RecordingResult | null> {
  try {
    const { activeTakeId, lastResult } = await services.camera.getRecordingState();
    if (activeTakeId === takeId) return null;
    if (lastResult?.takeId === takeId) return lastResult;
    // Treated as a failed writer, so that processing takes the real duration from the file.
    return {
      takeId,
      stopReason: 'writer_failed',
      capturedDurationMs: elapsedMs,
      areDetectionsComplete: false,
      droppedFrameCount: 0,
      error: null,
    };
  } catch (error) {
    diagnosticsLog.logError('getRecordingState', error);
    return null;
  }
}
