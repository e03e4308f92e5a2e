import { computeFittedRect } from '@/domain/modes/inset-geometry';
import type { Take } from '@/domain/take/take';
import type { InsetLayoutChange } from '@/domain/take/take-events';
import type { ImageSize, ReactionPlayback, RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import { createInsetLayer } from './create-inset-layer';
import { createStaticLayer } from './create-static-layer';

interface ReactionPlanInput {
  take: Take;
  sourceUri: string;
  clip: { sourceUri: string; size: ImageSize };
  playback: ReactionPlayback;
  layouts: InsetLayoutChange[];
}

/** Returns the plan that shows the whole clip, with the camera in the inset. */
export function buildReactionPlan(input: ReactionPlanInput): RenderPlan {
  const { take, sourceUri, clip, playback, layouts } = input;
  const plan = buildBasePlan(take, sourceUri);
  const startMs = playback.clipStartMs;
  const clipLayer = createStaticLayer(clip.sourceUri, computeFittedRect(clip.size, take));
  // Mixing the clip into a microphone track that already contains it would cause an echo.
  const clipAudio = playback.isClipAudibleInMicrophone
    ? []
    : [{ sourceUri: clip.sourceUri, startMs }];

  return {
    ...plan,
    layers: [{ ...clipLayer, startMs }, createInsetLayer(sourceUri, layouts, take)],
    audioSources: [...plan.audioSources, ...clipAudio],
  };
}
