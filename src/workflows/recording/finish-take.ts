import { getProcessingFields } from '@/domain/take/get-processing-fields';
import type { Take } from '@/domain/take/take';
import { hasRecordedMedia } from '@/workflows/takes/take-media';
import type { RecordingResult } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';
import { getStopMessage } from './recording-messages';

/** Shows the stop reason, and queues the take unless nothing was recorded. Never rejects. */
export async function finishTake(
  { services, processing, takeRepository, notices }: RecorderDependencies,
  take: Take,
  result: RecordingResult,
): Promise<void> {
  const { capturedDurationMs, areDetectionsComplete, stopReason, error } = result;
  const message = getStopMessage(result);
  if (message) notices.showNotice({ tone: 'warning', message });
  services.haptics.playHaptic(message ? 'warning' : 'impact');

  const isSourceFinalized =
    error === null && stopReason !== 'writer_failed' && stopReason !== 'drive_removed';
  // A writer that failed may have saved more than it reported, so its file is checked.
  const isEmpty =
    capturedDurationMs === 0 && (isSourceFinalized || !(await hasRecordedMedia(services, take)));
  if (isEmpty) {
    await takeRepository.deleteTake(take);
    return;
  }

  await takeRepository.saveTake(take.id, {
    ...getProcessingFields(take),
    capturedDurationMs,
    durationSec: capturedDurationMs / 1000,
    areDetectionsComplete,
    isSourceFinalized,
  });
  processing.enqueueTake(take.id);
}
