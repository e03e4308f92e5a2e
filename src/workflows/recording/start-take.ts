import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import { getOutputKind } from '@/domain/modes/get-output-kind';
import { planTimelapseIntervals, TIMELAPSE_PLAYBACK_FPS } from '@/domain/modes/timelapse';
import { computeMinFreeBytes, MIN_BATTERY_LEVEL } from '@/domain/take/recording-limits';
import type { Take } from '@/domain/take/take';
import { getImageSequenceDirectory, getInsetSourcePath } from '@/domain/take/take-paths';
import { getVerticalPolicy } from '@/domain/take/vertical-policy';
import { appendTakeLog, getTakeLogPath } from '@/workflows/takes/take-logs';
import type { TimelapseOptions } from '@capture-engine/contract';

import { getTimelapseIntervalMs } from './get-timelapse-interval-ms';
import type { RecorderDependencies } from './recorder-dependencies';

const FRAGMENT_INTERVAL_SEC = 2;
/** Frequent flushes would keep a drive from sustaining the data rate of ProRes. */
const EXTERNAL_PRORES_FRAGMENT_INTERVAL_SEC = 10;

/** Stores the schedule beside the take, because processing needs it after any relaunch. */
async function prepareTimelapse(
  { services: { files }, store, cameraSession }: RecorderDependencies,
  take: Take,
): Promise<TimelapseOptions> {
  const { longShutterSec } = cameraSession.state.getState();
  const intervals = planTimelapseIntervals(getTimelapseIntervalMs(store), longShutterSec);
  for (const { fromMs, intervalMs } of intervals) {
    await appendTakeLog(files, take.id, 'timelapse-intervals', { tMs: fromMs, intervalMs });
  }
  const directory = getImageSequenceDirectory(take.id);
  await files.createDirectory(directory);
  return {
    intervals,
    playbackFps: TIMELAPSE_PLAYBACK_FPS,
    longShutterSec,
    imageSequenceDirectoryUri: files.getUri(directory),
  };
}

/** Saves the take before the first frame is written, so that no media is ever without a record. */
export async function startTake(dependencies: RecorderDependencies, take: Take): Promise<void> {
  const { camera, files, storage } = dependencies.services;
  const outputKind = getOutputKind(take);
  const isExternalProRes = take.storage === 'external' && isProResCodec(take.codec);
  const needsDetections = getVerticalPolicy(take) === 'automatic';
  const createOutputUri = async (path: string): Promise<string> =>
    take.driveBookmark === null
      ? files.getUri(path)
      : storage.resolveFileUri(take.driveBookmark, path, 'create');

  await dependencies.takeRepository.addTake(take);
  await camera.startRecording({
    takeId: take.id,
    outputUri: await createOutputUri(take.sourcePath),
    secondaryOutputUri:
      outputKind === 'dual' ? await createOutputUri(getInsetSourcePath(take.sourcePath)) : null,
    detectionsUri: needsDetections ? files.getUri(getTakeLogPath(take.id, 'detections')) : null,
    fragmentIntervalSec: isExternalProRes
      ? EXTERNAL_PRORES_FRAGMENT_INTERVAL_SEC
      : FRAGMENT_INTERVAL_SEC,
    minFreeBytes: computeMinFreeBytes(estimateBitRate(take)),
    minBatteryLevel: MIN_BATTERY_LEVEL,
    timelapse: outputKind === 'timelapse' ? await prepareTimelapse(dependencies, take) : null,
  });
}
