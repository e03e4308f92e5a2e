import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { getDurationMs } from '@/domain/take/get-duration-ms';
import type { Take } from '@/domain/take/take';
import type { RenderPlan } from '@capture-engine/contract';

import { createStaticLayer } from './create-static-layer';

/** A second encoding needs more bits than a first to keep the same quality. */
export const REENCODING_BIT_RATE_FACTOR = 1.5;

/** Returns the plan that encodes the whole source again in the take's own format. */
export function buildBasePlan(take: Take, sourceUri: string): RenderPlan {
  const codec = take.codec === 'h264' ? 'h264' : 'hevc';
  return {
    width: take.width,
    height: take.height,
    codec,
    bitRate: Math.round(estimateBitRate({ ...take, codec }) * REENCODING_BIT_RATE_FACTOR),
    isHdr: take.colorProfile === 'hdr10bit',
    durationMs: getDurationMs(take),
    speed: 1,
    thinning: null,
    isVideoPassthrough: false,
    layers: [createStaticLayer(sourceUri)],
    audioSources: [{ sourceUri, startMs: 0 }],
    colorTableUri: null,
  };
}
