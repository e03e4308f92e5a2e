import type { RenderPlan } from '@capture-engine/contract';

import { FULL_FRAME, packKeyframes } from './keyframes';
import type { Take } from '../take/take';

/** Returns the plan that copies the samples of an unfinalized source into a complete file. */
export function buildRepairPlan(take: Take, sourceUri: string): RenderPlan {
  const keyframeValues = packKeyframes([
    { tMs: 0, sourceRect: FULL_FRAME, destinationRect: FULL_FRAME, cornerRadius: 0 },
  ]);
  return {
    width: take.width,
    height: take.height,
    codec: take.codec === 'h264' ? 'h264' : 'hevc',
    bitRate: Math.ceil((take.sizeBytes * 8) / take.durationSec),
    isHdr: take.colorProfile === 'hdr10bit',
    durationMs: Math.round(take.durationSec * 1000),
    speed: 1,
    thinning: null,
    isVideoPassthrough: true,
    layers: [{ sourceUri, imageSequenceFps: null, startMs: 0, keyframeValues }],
    audioSources: [{ sourceUri, startMs: 0 }],
    colorTableUri: null,
  };
}
