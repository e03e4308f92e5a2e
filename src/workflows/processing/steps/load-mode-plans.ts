import { buildDualPlan } from '@/domain/render-plan/build-dual-plan';
import { buildReactionPlan } from '@/domain/render-plan/build-reaction-plan';
import { buildSlowMotionPlan } from '@/domain/render-plan/build-slow-motion-plan';
import { buildTimelapsePlan } from '@/domain/render-plan/build-timelapse-plan';
import { getImageSequenceDirectory } from '@/domain/take/take-paths';
import type { StepContext } from '@/workflows/processing/processing-step';
import { countSequenceFrames } from '@/workflows/takes/count-sequence-frames';
import { readTakeLog } from '@/workflows/takes/take-logs';
import { resolveSourceUri } from '@/workflows/takes/take-media';
import type { RenderPlan } from '@capture-engine/contract';

import { inspectInset } from './inspect-inset';

export async function loadSlowMotionPlan({ services, take }: StepContext): Promise<RenderPlan> {
  return buildSlowMotionPlan(take, await resolveSourceUri(services, take));
}

export async function loadTimelapsePlan({
  services,
  take,
}: StepContext): Promise<RenderPlan | null> {
  const { files } = services;
  const isImageSequence = (await countSequenceFrames(files, take)) > 0;
  const changes = await readTakeLog(files, take.id, 'timelapse-intervals');
  return buildTimelapsePlan({
    take,
    sourceUri: isImageSequence
      ? files.getUri(getImageSequenceDirectory(take.id))
      : await resolveSourceUri(services, take),
    isImageSequence,
    intervals: changes.map(({ tMs, intervalMs }) => ({ fromMs: tMs, intervalMs })),
  });
}

export async function loadDualPlan({
  services,
  take,
  signal,
}: StepContext): Promise<RenderPlan | null> {
  const inset = await inspectInset(services, take);
  if (!inset) return null;
  return buildDualPlan({
    take,
    sourceUri: await resolveSourceUri(services, take),
    inset,
    layouts: await readTakeLog(services.files, take.id, 'inset-layouts', signal),
  });
}

export async function loadReactionPlan({
  services,
  take,
  signal,
}: StepContext): Promise<RenderPlan> {
  const { files, mediaProcessor } = services;
  if (take.reactionClipPath === null) throw new Error(`takeId=${take.id} has no reactionClipPath`);
  const clipUri = files.getUri(take.reactionClipPath);
  const [clipStart] = await readTakeLog(files, take.id, 'reaction-start');
  return buildReactionPlan({
    take,
    sourceUri: await resolveSourceUri(services, take),
    clip: { sourceUri: clipUri, size: await mediaProcessor.inspectMedia(clipUri) },
    playback: {
      clipStartMs: clipStart?.tMs ?? 0,
      isClipAudibleInMicrophone: clipStart?.isClipAudibleInMicrophone ?? false,
    },
    layouts: await readTakeLog(files, take.id, 'inset-layouts', signal),
  });
}
