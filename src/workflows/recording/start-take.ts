import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { getFrameSize } from '@/domain/capture-format/get-frame-size';
import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import { formatLocalDate } from '@/domain/quota/format-local-date';
import { createTake } from '@/domain/take/create-take';
import { computeMinFreeBytes, MIN_BATTERY_LEVEL } from '@/domain/take/recording-limits';
import type { Take } from '@/domain/take/take';
import { getTakeFilePath } from '@/domain/take/take-paths';
import { getVerticalPolicy } from '@/domain/take/vertical-policy';
import { getSettings } from '@/store/settings';

import type { RecorderDependencies } from './recorder-dependencies';
import { getDestinationBookmark } from '../storage/storage-monitor';
import { getTakeLogPath } from '../takes/take-logs';

const FRAGMENT_INTERVAL_SEC = 2;
/** Frequent flushes would keep a drive from sustaining the data rate of ProRes. */
const EXTERNAL_PRORES_FRAGMENT_INTERVAL_SEC = 10;

/** Returns the take that a recording in `format` would produce with the current settings. */
export function buildTake(
  { services, store, cameraSession }: RecorderDependencies,
  format: CaptureFormat,
): Take {
  const { fps, codec, colorProfile, stabilization } = format.configuration;
  const { applied, controls } = cameraSession.state.getState();
  const settings = getSettings(store);
  const driveBookmark = getDestinationBookmark(settings);
  const isInternal = driveBookmark === null;
  const id = services.system.createUuid();
  const createdAt = services.clock.getTimeMs();
  const extension = services.files.videoExtension;

  return createTake({
    id,
    mode: format.mode,
    createdAt,
    ...getFrameSize(format, controls.orientation),
    resolution: format.resolution,
    fps,
    codec,
    colorProfile,
    logGamut: colorProfile === 'log' ? format.videoFormat.logGamut : null,
    stabilization: applied?.stabilization ?? stabilization,
    storage: isInternal ? 'internal' : 'external',
    driveBookmark,
    sourcePath: isInternal
      ? getTakeFilePath(id, `source.${extension}`)
      : `take-${formatLocalDate(createdAt)}-${id}.${extension}`,
    isAutoSavePending: settings.savesVideosToPhotoLibrary && isInternal && !isProResCodec(codec),
  });
}

/** Saves the take before the first frame is written, so that no media is ever without a record. */
export async function startTake(
  { services: { camera, files, storage }, takeRepository }: RecorderDependencies,
  take: Take,
): Promise<void> {
  await takeRepository.addTake(take);
  const outputUri =
    take.driveBookmark === null
      ? files.getUri(take.sourcePath)
      : await storage.resolveFileUri(take.driveBookmark, take.sourcePath, 'create');
  const isExternalProRes = take.storage === 'external' && isProResCodec(take.codec);
  const needsDetections = getVerticalPolicy(take) === 'automatic';

  await camera.startRecording({
    takeId: take.id,
    outputUri,
    secondaryOutputUri: null,
    detectionsUri: needsDetections ? files.getUri(getTakeLogPath(take.id, 'detections')) : null,
    fragmentIntervalSec: isExternalProRes
      ? EXTERNAL_PRORES_FRAGMENT_INTERVAL_SEC
      : FRAGMENT_INTERVAL_SEC,
    minFreeBytes: computeMinFreeBytes(estimateBitRate(take)),
    minBatteryLevel: MIN_BATTERY_LEVEL,
    timelapse: null,
  });
}
