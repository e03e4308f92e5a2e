import { computeTimelapseThinning, TIMELAPSE_PLAYBACK_FPS } from '@/domain/modes/timelapse';
import type { Take } from '@/domain/take/take';
import type { RenderPlan, TimelapseInterval } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import { createStaticLayer } from './create-static-layer';

interface TimelapsePlanInput {
  take: Take;
  sourceUri: string;
  isImageSequence: boolean;
  intervals: TimelapseInterval[];
}

/** Returns null when the source is a video that already plays at an even speed. */
export function buildTimelapsePlan(input: TimelapsePlanInput): RenderPlan | null {
  const { take, sourceUri, isImageSequence, intervals } = input;
  const plan = buildBasePlan(take, sourceUri);
  const thinning = computeTimelapseThinning(intervals, plan.durationMs);
  if (!thinning && !isImageSequence) return null;

  const imageSequenceFps = isImageSequence ? TIMELAPSE_PLAYBACK_FPS : null;
  const layer = { ...createStaticLayer(sourceUri), imageSequenceFps };
  return { ...plan, thinning, layers: [layer], audioSources: [] };
}
