import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { computeCropWidth, computeCropX } from '@/domain/crop/crop-geometry';
import type { CropPath } from '@/domain/crop/crop-path';
import { getDurationMs } from '@/domain/take/get-duration-ms';
import type { Take } from '@/domain/take/take';
import type { ImageSize, RenderPlan } from '@capture-engine/contract';

import { REENCODING_BIT_RATE_FACTOR } from './build-base-plan';
import { FULL_FRAME, packKeyframes } from './keyframes';

const STANDARD_SIZE: ImageSize = { width: 1080, height: 1920 };
const LARGE_SIZE: ImageSize = { width: 1440, height: 2560 };
const KEYFRAMES_PER_YIELD = 200;

interface FollowPlanInput {
  take: Pick<Take, 'width' | 'height' | 'fps' | 'codec' | 'colorProfile' | 'durationSec'>;
  sourceUri: string;
  cropPath: CropPath;
  /** Converts a log source to Rec.709; null for any other. */
  colorTableUri: string | null;
}

function* packCropPath(cropPath: CropPath, cropWidth: number): Generator<void, number[]> {
  const keyframeValues: number[] = [];
  for (let index = 0; index < cropPath.length; index += KEYFRAMES_PER_YIELD) {
    const keyframes = cropPath
      .slice(index, index + KEYFRAMES_PER_YIELD)
      .map(({ tMs, centerX }) => ({
        tMs,
        sourceRect: { x: computeCropX(centerX, cropWidth), y: 0, width: cropWidth, height: 1 },
        destinationRect: FULL_FRAME,
        cornerRadius: 0,
      }));
    keyframeValues.push(...packKeyframes(keyframes));
    yield;
  }
  return keyframeValues;
}

/** Builds the plan of a 9:16 vertical, cropped at full height. It yields often, for time slicing. */
export function* buildFollowPlan(input: FollowPlanInput): Generator<void, RenderPlan> {
  const { take, sourceUri, cropPath, colorTableUri } = input;
  const size = take.height >= LARGE_SIZE.height ? LARGE_SIZE : STANDARD_SIZE;
  const isHdr = take.colorProfile === 'hdr10bit';
  const codec = take.codec === 'h264' && !isHdr ? 'h264' : 'hevc';
  const colorProfile = isHdr ? 'hdr10bit' : 'sdr';
  const cameraBitRate = estimateBitRate({ ...size, fps: take.fps, codec, colorProfile });
  const keyframeValues = yield* packCropPath(cropPath, computeCropWidth(take));

  return {
    ...size,
    codec,
    bitRate: Math.round(cameraBitRate * REENCODING_BIT_RATE_FACTOR),
    isHdr,
    durationMs: getDurationMs(take),
    speed: 1,
    thinning: null,
    isVideoPassthrough: false,
    layers: [{ sourceUri, imageSequenceFps: null, startMs: 0, keyframeValues }],
    audioSources: [{ sourceUri, startMs: 0 }],
    colorTableUri,
  };
}
