import { DETECTION_INTERVAL_MS } from '@/domain/tracking/observation';
import type { TargetSegment } from '@/domain/tracking/target-segment';

import { computeTargetX } from './compute-target-x';
import { FRAME_CENTER_X, sampleCropPath, type CropKeyframe, type CropPath } from './crop-path';
import { clampTargetX, SPRING_LAG_MS } from './crop-spring';

/** Removes detector jitter and the swing of a stride, and keeps a change of direction. */
const SMOOTHING_SIGMA_MS = 500;
/** The time over which the spring's target moves to the center after a loss. */
const RECENTERING_DURATION_MS = 1200;
/** A pan to an entrance ends this early, because smoothing spreads its end over this time. */
const ENTRANCE_MARGIN_MS = 600;

/**
 * Returns the smoothed position for the crop to follow in `segment`. `startX` is the center of the
 * crop when the segment starts, or null after a cut.
 */
export function* computeTargetPath(
  segment: TargetSegment,
  startX: number | null,
  cropWidth: number,
): Generator<void, CropPath> {
  const observedPath: CropPath = [];
  for (const observation of segment.observations) {
    const centerX = clampTargetX(computeTargetX(observation, cropWidth), cropWidth);
    observedPath.push({ tMs: observation.tMs, centerX });
    yield;
  }
  const leadIn = startX === null ? [] : createLeadIn(segment.startMs, startX, observedPath[0]);
  const path = leadIn.concat(observedPath);
  const samples: CropPath = [];
  for (let tMs = segment.startMs; tMs < segment.endMs; tMs += DETECTION_INTERVAL_MS) {
    samples.push({ tMs, centerX: sampleCropPath(path, tMs) });
    yield;
  }
  return yield* smoothSamples(samples);
}

/** Where nobody is waiting in view, a ramp makes a gentler pan than the spring's step response. */
function createLeadIn(startMs: number, startX: number, entrance?: CropKeyframe): CropPath {
  const start = { tMs: startMs + SPRING_LAG_MS, centerX: startX };
  const end = entrance
    ? { tMs: entrance.tMs - ENTRANCE_MARGIN_MS, centerX: entrance.centerX }
    : { tMs: start.tMs + RECENTERING_DURATION_MS, centerX: FRAME_CENTER_X };
  return start.tMs < end.tMs ? [start, end] : [];
}

function* smoothSamples(samples: CropPath): Generator<void, CropPath> {
  const sigma = SMOOTHING_SIGMA_MS / DETECTION_INTERVAL_MS;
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
