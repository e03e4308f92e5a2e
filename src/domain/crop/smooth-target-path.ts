import { clampNumber } from '@/domain/clamp-number';
import { DETECTION_INTERVAL_MS } from '@/domain/tracking/observation';

import type { CropPath } from './crop-path';

/** Removes detector jitter and the swing of a stride, and keeps a change of direction. */
const SMOOTHING_SIGMA_MS = 500;
/** The blur of this smoothing and the spring together. */
const CROP_SIGMA_MS = 750;
/** The distance from the center of the crop, in crop widths, at which a target nears its edge. */
const SAFE_OFFSET = 0.25;
/** A sharp turn is brief, so the blur leaves only a part of a correction made there. */
const CORRECTION_GAIN = 3;

/**
 * Smooths `samples`, which are `DETECTION_INTERVAL_MS` apart. Smoothing cuts corners, so the turns
 * at which a fast target would leave the crop are exaggerated first.
 */
export function* smoothTargetPath(samples: CropPath, cropWidth: number): Generator<void, CropPath> {
  const expectedCropPath = yield* applyGaussianFilter(samples, CROP_SIGMA_MS);
  const maxOffset = SAFE_OFFSET * cropWidth;
  const correctedSamples: CropPath = [];
  for (const [index, { tMs, centerX }] of samples.entries()) {
    const offset = centerX - (expectedCropPath[index]?.centerX ?? centerX);
    const excess = offset - clampNumber(offset, -maxOffset, maxOffset);
    correctedSamples.push({ tMs, centerX: centerX + CORRECTION_GAIN * excess });
    yield;
  }
  return yield* applyGaussianFilter(correctedSamples, SMOOTHING_SIGMA_MS);
}

function* applyGaussianFilter(samples: CropPath, sigmaMs: number): Generator<void, CropPath> {
  const sigma = sigmaMs / DETECTION_INTERVAL_MS;
  const radius = Math.ceil(3 * sigma);
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) => {
    const offset = index - radius;
    return { offset, weight: Math.exp(-0.5 * (offset / sigma) ** 2) };
  });
  const smoothedPath: CropPath = [];
  for (const [index, { tMs }] of samples.entries()) {
    let weightedSum = 0;
    let totalWeight = 0;
    for (const { offset, weight } of kernel) {
      const neighbor = samples[index + offset];
      if (!neighbor) continue;
      weightedSum += weight * neighbor.centerX;
      totalWeight += weight;
    }
    smoothedPath.push({ tMs, centerX: weightedSum / totalWeight });
    yield;
  }
  return smoothedPath;
}
