import { checkFollowQuota } from '@/store/follow-quota';
import { analyzeTake } from '@/workflows/analysis/analyze-take';
import { trackSelectedObjects } from '@/workflows/analysis/object-tracks';
import { planTakeFollow } from '@/workflows/analysis/take-tracks';
import type { ProcessingStep } from '@/workflows/processing/processing-step';
import { getTakeLogPath, readTakeLog, replaceTakeLog } from '@/workflows/takes/take-logs';

import { isVerticalPending } from './vertical-steps';

/** Skipped when people were detected while recording, so that an ordinary take is decoded once. */
export const analyzeStep: ProcessingStep = {
  name: 'analyze',
  isPowerIntensive: true,
  progressShare: 0.35,
  isNeeded: (take) => isVerticalPending(take) && !take.areDetectionsComplete,
  async run(context) {
    await analyzeTake(context, getTakeLogPath(context.take.id, 'detections'));
    return { areDetectionsComplete: true };
  },
};

export const planStep: ProcessingStep = {
  name: 'plan',
  isNeeded: isVerticalPending,
  async run(context) {
    const { store, trackCache, take, results, signal, publishCropPath } = context;
    const { files, clock } = context.services;
    const selections = await readTakeLog(files, take.id, 'selections', signal);
    await trackSelectedObjects(context, selections);
    const tracks = await trackCache.loadTracks(take, signal);
    const plan = await planTakeFollow({ files, take, signal }, tracks, selections);
    const { cropPath, trackSamples, hasTarget } = plan;

    // A blocked take gets no preview either, so its crop path is not stored.
    if (checkFollowQuota(store, { take, hasTarget, timeMs: clock.getTimeMs() }) === 'blocked') {
      return { verticalStatus: 'blocked' };
    }
    await replaceTakeLog(files, take.id, 'crop-path', cropPath, signal);
    publishCropPath();
    await replaceTakeLog(files, take.id, 'track-samples', trackSamples, signal);
    results.follow = { cropPath, hasTarget, selectionCount: selections.length };
    return null;
  },
};
