import { getOutputKind } from '@/domain/modes/get-output-kind';
import { buildPassthroughPlan } from '@/domain/render-plan/build-passthrough-plan';
import type { Take } from '@/domain/take/take';
import { getTakeFilePath } from '@/domain/take/take-paths';
import type { ProcessingStep } from '@/workflows/processing/processing-step';
import { commitOutput, renderOutput } from '@/workflows/processing/render-output';
import { resolveSourceUri } from '@/workflows/takes/take-media';
import { writeThumbnail } from '@/workflows/takes/write-thumbnail';

import { inspectSource } from './inspect-source';

const THUMBNAIL_MAX_EDGE_PIXELS = 720;

/** The middle of a take shows its subject more often than the start does. */
export function getThumbnailTimeMs(take: Take): number {
  return Math.round((take.durationSec * 1000) / 2);
}

export const inspectStep: ProcessingStep = {
  name: 'inspect',
  // Once there is a rendered file, the take's duration and size describe that.
  isNeeded: (take) => !take.isOriginalReady && take.renderedPath === null,
  run: ({ services, take }) => inspectSource(services, take),
};

/** Other apps may refuse a file that was never closed, so its fragments are copied into a new one. */
export const repairStep: ProcessingStep = {
  name: 'repair',
  isOptional: true,
  progressShare: 0.1,
  isNeeded: (take) =>
    !take.isOriginalReady &&
    !take.isSourceFinalized &&
    getOutputKind(take) !== 'photo' &&
    take.storage === 'internal' &&
    take.renderedPath === null,
  async run(context) {
    const { services, take } = context;
    const plan = buildPassthroughPlan(take, await resolveSourceUri(services, take));
    await renderOutput(context, 'rendered', plan);
    const output = await commitOutput(context, 'rendered', plan);
    return { renderedPath: output.path, sizeBytes: take.sizeBytes + output.sizeBytes };
  },
};

export const thumbnailStep: ProcessingStep = {
  name: 'thumbnail',
  isOptional: true,
  isNeeded: (take) => take.thumbnailPath === null,
  async run({ services, take }) {
    const thumbnailPath = getTakeFilePath(take.id, 'thumbnail.jpg');
    await writeThumbnail(services, take, {
      outputPath: thumbnailPath,
      tMs: getOutputKind(take) === 'photo' ? null : getThumbnailTimeMs(take),
      maxEdgePixels: THUMBNAIL_MAX_EDGE_PIXELS,
    });
    return { thumbnailPath };
  },
};

/** Makes the original available, also to automatic saving, without waiting for the vertical. */
export const publishOriginalStep: ProcessingStep = {
  name: 'publish',
  isNeeded: (take) => !take.isOriginalReady,
  run: () => Promise.resolve({ isOriginalReady: true }),
};
