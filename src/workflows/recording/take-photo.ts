import { getErrorCode } from '@/domain/get-error-code';
import { getProcessingFields } from '@/domain/take/get-processing-fields';
import type { Take } from '@/domain/take/take';
import { combineSubscriptions } from '@/lib/combine-subscriptions';
import { appendTakeLog } from '@/workflows/takes/take-logs';
import { hasRecordedMedia } from '@/workflows/takes/take-media';

import type { RecorderDependencies } from './recorder-dependencies';
import { getPhotoFailureMessage } from './recording-messages';

async function capturePhoto(
  { services, liveTracking, takeRepository, diagnosticsLog }: RecorderDependencies,
  take: Take,
  longShutterSec: number | null,
): Promise<void> {
  const { camera, files } = services;
  const isTargetLost = liveTracking.state.getState().status === 'lost';
  const selection = isTargetLost ? null : liveTracking.getCurrentSelection();

  await takeRepository.addTake(take);
  const photoSize = await camera.capturePhoto({
    outputUri: files.getUri(take.sourcePath),
    rawOutputUri: take.rawPath === null ? null : files.getUri(take.rawPath),
    longShutterSec,
  });
  if (selection) {
    await appendTakeLog(files, take.id, 'selections', { ...selection, tMs: 0, startMs: 0 }).catch(
      (error: unknown) => diagnosticsLog.logError('append selections', error),
    );
  }
  await takeRepository.saveTake(take.id, {
    ...getProcessingFields(take),
    ...photoSize,
    isSourceFinalized: true,
  });
}

/** A capture can fail after its photo was written, as when no space is left for the RAW file. */
async function finishFailedCapture(
  { services, processing, takeRepository }: RecorderDependencies,
  take: Take,
): Promise<void> {
  if (await hasRecordedMedia(services, take)) {
    await takeRepository.saveTake(take.id, getProcessingFields(take));
    processing.enqueueTake(take.id);
  } else {
    await takeRepository.deleteTake(take);
  }
}

/** Captures one photo and queues it, or shows a failure notice. Never rejects. */
export async function takePhoto(
  dependencies: RecorderDependencies,
  take: Take,
  longShutterSec: number | null,
): Promise<void> {
  const { cameraSession, processing, notices, diagnosticsLog } = dependencies;
  // The pause also lets the photo be processed ahead of a long render.
  const locks = combineSubscriptions(
    cameraSession.lockFormat(),
    cameraSession.lockOrientation(),
    processing.pauseProcessing(),
  );
  try {
    await capturePhoto(dependencies, take, longShutterSec);
    processing.enqueueTake(take.id);
  } catch (error) {
    await finishFailedCapture(dependencies, take);
    if (getErrorCode(error) === 'ERR_CANCELLED') return;
    diagnosticsLog.logError('capturePhoto', error);
    notices.showNotice({ tone: 'warning', message: getPhotoFailureMessage(error, take) });
  } finally {
    locks.remove();
  }
}
