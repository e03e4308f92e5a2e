import type { RenderLayer } from '@capture-engine/contract';

import { FULL_FRAME, packKeyframes } from './keyframes';

/** Returns a layer that draws the whole of a video in `destinationRect`, from plan time 0. */
export function createStaticLayer(sourceUri: string, destinationRect = FULL_FRAME): RenderLayer {
  const keyframe = { tMs: 0, sourceRect: FULL_FRAME, destinationRect, cornerRadius: 0 };
  return {
    sourceUri,
    imageSequenceFps: null,
    startMs: 0,
    keyframeValues: packKeyframes([keyframe]),
  };
}
