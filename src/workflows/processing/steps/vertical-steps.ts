import { sampleCropPath } from '@/domain/crop/crop-path';
import { buildFollowPlan } from '@/domain/render-plan/build-follow-plan';
import type { Take } from '@/domain/take/take';
import { runTimeSliced } from '@/lib/time-slicing';
import { chargeFollowQuota } from '@/store/follow-quota';
import { resolveColorTableUri } from '@/workflows/color/resolve-color-table-uri';
import { getStepResult, type ProcessingStep } from '@/workflows/processing/processing-step';
import { commitOutput, renderOutput } from '@/workflows/processing/render-output';
import { resolveTakeUri } from '@/workflows/takes/take-media';

import { getThumbnailTimeMs } from './original-steps';

export function isVerticalPending(take: Take): boolean {
  return take.verticalStatus === 'processing';
}

export const chargeStep: ProcessingStep = {
  name: 'charge',
  // It waits with the render, so that the charge falls on the day on which the render starts.
  isPowerIntensive: true,
  isNeeded: isVerticalPending,
  async run({ services, store, take, results }) {
    const { hasTarget } = getStepResult(results, 'follow');
    const timeMs = services.clock.getTimeMs();
    if (chargeFollowQuota(store, { take, hasTarget, timeMs }) === 'blocked') {
      return { verticalStatus: 'blocked' };
    }
    await store.library.flushChanges();
    return null;
  },
};

export const renderVerticalStep: ProcessingStep = {
  name: 'render',
  isPowerIntensive: true,
  progressShare: 1,
  isNeeded: isVerticalPending,
  async run(context) {
    const { services, take, results, signal } = context;
    const planning = buildFollowPlan({
      take,
      sourceUri: await resolveTakeUri(services, take, 'original'),
      cropPath: getStepResult(results, 'follow').cropPath,
      colorTableUri: await resolveColorTableUri(services.files, take.logGamut),
    });
    results.verticalPlan = await runTimeSliced(planning, signal);
    await renderOutput(context, 'vertical', results.verticalPlan);
    return null;
  },
};

export const verifyVerticalStep: ProcessingStep = {
  name: 'verify',
  isNeeded: isVerticalPending,
  async run(context) {
    const { services, take, results } = context;
    const { cropPath, hasTarget, selectionCount } = getStepResult(results, 'follow');
    const replacedBytes =
      take.verticalPath === null ? null : await services.files.getSizeBytes(take.verticalPath);
    const output = await commitOutput(context, 'vertical', getStepResult(results, 'verticalPlan'));
    return {
      verticalPath: output.path,
      verticalStatus: 'ready',
      verticalPhotoLibraryId: null,
      renderedSelectionCount: selectionCount,
      thumbnailCropCenterX: sampleCropPath(cropPath, getThumbnailTimeMs(take)),
      hasFollowedVertical: take.hasFollowedVertical || hasTarget,
      sizeBytes: take.sizeBytes - (replacedBytes ?? 0) + output.sizeBytes,
    };
  },
};
