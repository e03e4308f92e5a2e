import { clampNumber } from '@/domain/clamp-number';
import type { LayerGeometry } from '@/domain/render-plan/keyframes';
import type { NormalizedRect } from '@capture-engine/contract';

const VALUES_PER_KEYFRAME = 10;

function readValue(keyframeValues: number[], keyframeIndex: number, offset: number): number {
  const value = keyframeValues[keyframeIndex * VALUES_PER_KEYFRAME + offset];
  if (value === undefined) {
    throw new RangeError(
      `keyframeIndex=${keyframeIndex} is outside keyframeValues of length ${keyframeValues.length}`,
    );
  }
  return value;
}

/** Interpolates as the native renderers do: linearly between keyframes, constant beyond them. */
export function sampleKeyframes(keyframeValues: number[], tMs: number): LayerGeometry {
  let lowIndex = 0;
  let highIndex = keyframeValues.length / VALUES_PER_KEYFRAME - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (readValue(keyframeValues, middleIndex, 0) <= tMs) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }

  const startMs = readValue(keyframeValues, lowIndex, 0);
  const spanMs = readValue(keyframeValues, highIndex, 0) - startMs;
  const fraction = spanMs > 0 ? clampNumber((tMs - startMs) / spanMs, 0, 1) : 1;
  const sampleValue = (offset: number): number => {
    const start = readValue(keyframeValues, lowIndex, offset);
    return start + (readValue(keyframeValues, highIndex, offset) - start) * fraction;
  };
  const sampleRect = (offset: number): NormalizedRect => ({
    x: sampleValue(offset),
    y: sampleValue(offset + 1),
    width: sampleValue(offset + 2),
    height: sampleValue(offset + 3),
  });
  return {
    sourceRect: sampleRect(1),
    destinationRect: sampleRect(5),
    cornerRadius: sampleValue(9),
  };
}
