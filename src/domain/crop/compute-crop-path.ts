import { clampNumber } from '@/domain/clamp-number';
import type { TargetSegment } from '@/domain/tracking/target-segment';

import { computeTargetX } from './compute-target-x';
import { clampCropCenter } from './crop-geometry';
import { FRAME_CENTER_X, sampleCropPath, type CropKeyframe, type CropPath } from './crop-path';
import { advanceSpring, SPRING_LAG_MS, type SpringState } from './crop-spring';

/** Short enough that the steps in speed between linear pieces cannot be seen. */
const KEYFRAME_INTERVAL_MS = 50;
/** Removes detector jitter and the swing of a stride, and keeps a change of direction. */
const SMOOTHING_SIGMA_MS = 500;
/** Source widths; a thirtieth of a pixel in 4K. Keyframes this close are merged. */
const STILL_TOLERANCE = 1e-5;
/** Shorter than any video frame, so that no frame shows the crop midway through a cut. */
const CUT_DURATION_MS = 1;

/** Look-ahead and smoothing stay within a segment, so a pan never starts before its tap. */
export function* computeCropPath(
  segments: readonly TargetSegment[],
  cropWidth: number,
): Generator<void, CropPath> {
  const path: CropPath = [];
  let spring: SpringState = { centerX: FRAME_CENTER_X, velocity: 0 };
  for (const segment of segments) {
    const targetPath = yield* computeTargetPath(segment, cropWidth);
    if (segment.startsWithCut) spring = startSpring(targetPath, segment.startMs, cropWidth);
    appendKeyframe(path, { tMs: segment.startMs, centerX: spring.centerX });
    const endMs = segment.endMs - CUT_DURATION_MS;
    for (let tMs = segment.startMs; tMs < endMs; tMs += KEYFRAME_INTERVAL_MS) {
      const nextMs = Math.min(tMs + KEYFRAME_INTERVAL_MS, endMs);
      const targetX = sampleCropPath(targetPath, nextMs + SPRING_LAG_MS);
      spring = advanceSpring(spring, targetX, nextMs - tMs, cropWidth);
      appendKeyframe(path, { tMs: nextMs, centerX: spring.centerX });
      yield;
    }
  }
  return path.length > 0 ? path : [{ tMs: 0, centerX: FRAME_CENTER_X }];
}

function* computeTargetPath(segment: TargetSegment, cropWidth: number): Generator<void, CropPath> {
  const observedPath: CropPath = [];
  for (const observation of segment.observations) {
    observedPath.push({ tMs: observation.tMs, centerX: computeTargetX(observation, cropWidth) });
    yield;
  }
  const values: number[] = [];
  for (let tMs = segment.startMs; tMs < segment.endMs; tMs += 100) {
    values.push(sampleCropPath(observedPath, tMs));
    yield;
  }
  const sigma = SMOOTHING_SIGMA_MS / 100;
  const radius = Math.ceil(3 * sigma);
  const path: CropPath = [];
  for (let index = 0; index < values.length; index++) {
    let total = 0;
    let totalWeight = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      const weight = Math.exp(-0.5 * (offset / sigma) ** 2);
      total += weight * (values[clampNumber(index + offset, 0, values.length - 1)] ?? 0);
      totalWeight += weight;
    }
    path.push({ tMs: segment.startMs + index * 100, centerX: total / totalWeight });
    yield;
  }
  return path;
}

/** Starts on the target and at its speed, so that a shot does not open with a catch-up pan. */
function startSpring(targetPath: CropPath, tMs: number, cropWidth: number): SpringState {
  const centerX = clampCropCenter(sampleCropPath(targetPath, tMs), cropWidth);
  return { centerX, velocity: 0 };
}

function appendKeyframe(path: CropPath, keyframe: CropKeyframe): void {
  const isStill = (other?: CropKeyframe): boolean =>
    other !== undefined && Math.abs(other.centerX - keyframe.centerX) < STILL_TOLERANCE;
  if (isStill(path.at(-1)) && isStill(path.at(-2))) path.pop();
  path.push(keyframe);
}
