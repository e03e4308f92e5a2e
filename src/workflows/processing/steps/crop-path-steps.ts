import { sampleCropPath } from '@/domain/crop/crop-path';
import { planFollow } from '@/domain/crop/plan-follow';
import { checkFollowQuota } from '@/store/follow-quota';

import { resolveColorTableUri } from '../../color/resolve-color-table-uri';
import { getTakeLogPath, readTakeLog, replaceTakeLog } from '../../takes/take-logs';
import { resolveTakeUri } from '../../takes/take-media';
import { runTimeSliced } from '../../takes/time-slicing';
import type { ProcessingStep } from '../processing-step';
import { getThumbnailTimeMs } from './original-steps';

const DETECTION_INTERVAL_MS = 100;

/** Skipped when people were detected while recording, so that an ordinary take is decoded once. */
export const analyzeStep: ProcessingStep = {
  name: 'analyze',
  isPowerIntensive: true,
  progressShare: 0.35,
  isNeeded: (take) => take.verticalStatus === 'processing' && !take.areDetectionsComplete,
  async run({ services, take, runMediaJob }) {
    const sourceUri = await resolveTakeUri(services, take, 'original');
    const colorTableUri = await resolveColorTableUri(services.files, take.logGamut);
    await runMediaJob((jobId) =>
      services.mediaProcessor.analyzeVideo(jobId, {
        sourceUri,
        outputUri: services.files.getUri(getTakeLogPath(take.id, 'detections')),
        intervalMs: DETECTION_INTERVAL_MS,
        detectsPeople: true,
        objectSeeds: [],
        colorTableUri,
      }),
    );
    return { areDetectionsComplete: true };
  },
};

export const planStep: ProcessingStep = {
  name: 'plan',
  isNeeded: (take) => take.verticalStatus === 'processing',
  async run({ services: { files, clock }, store, take, results, signal, publishCropPath }) {
    const selections = await readTakeLog(files, take.id, 'selections', signal);
    const switches = await readTakeLog(files, take.id, 'camera-switches', signal);
    const planning = planFollow({
      frames: await readTakeLog(files, take.id, 'detections', signal),
      selections,
      cutTimesMs: switches.map(({ tMs }) => tMs),
      durationMs: Math.round(take.durationSec * 1000),
      frameSize: { width: take.width, height: take.height },
    });
    const { cropPath, trackSamples, hasTarget } = await runTimeSliced(planning, signal);

    // A blocked take gets no preview either, so its crop path is not stored.
    if (checkFollowQuota(store, { take, hasTarget, timeMs: clock.getTimeMs() }) === 'blocked') {
      return { verticalStatus: 'blocked' };
    }
    await replaceTakeLog(files, take.id, 'crop-path', cropPath, signal);
    publishCropPath();
    await replaceTakeLog(files, take.id, 'track-samples', trackSamples, signal);
    results.follow = { cropPath, hasTarget };
    return { thumbnailCropCenterX: sampleCropPath(cropPath, getThumbnailTimeMs(take)) };
  },
};
