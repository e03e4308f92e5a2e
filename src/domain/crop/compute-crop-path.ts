import type { TargetSegment } from '@/domain/tracking/target-segment';

import { computeTargetPath } from './compute-target-path';
import { FRAME_CENTER_X, sampleCropPath, type CropKeyframe, type CropPath } from './crop-path';
import {
  advanceSpring,
  applyDeadZone,
  SPRING_LAG_MS,
  startSpring,
  type SpringState,
} from './crop-spring';

/** Short enough that the steps in speed between linear pieces cannot be seen. */
const KEYFRAME_INTERVAL_MS = 50;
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
    const previousX = segment.startsWithCut ? null : spring.centerX;
    const targetPath = yield* computeTargetPath(segment, previousX, cropWidth);
    if (segment.startsWithCut) {
      const startX = sampleCropPath(targetPath, segment.startMs);
      const targetX = sampleCropPath(targetPath, segment.startMs + SPRING_LAG_MS);
      spring = startSpring(startX, targetX, cropWidth);
    }
    appendKeyframe(path, { tMs: segment.startMs, centerX: spring.centerX });
    const endMs = segment.endMs - CUT_DURATION_MS;
    for (let tMs = segment.startMs; tMs < endMs; tMs += KEYFRAME_INTERVAL_MS) {
      const nextMs = Math.min(tMs + KEYFRAME_INTERVAL_MS, endMs);
      const targetX = sampleCropPath(targetPath, nextMs + SPRING_LAG_MS);
      const anchorX = segment.target ? applyDeadZone(spring.centerX, targetX) : targetX;
      spring = advanceSpring(spring, anchorX, nextMs - tMs, cropWidth);
      appendKeyframe(path, { tMs: nextMs, centerX: spring.centerX });
      yield;
    }
  }
  return path.length > 0 ? path : [{ tMs: 0, centerX: FRAME_CENTER_X }];
}

function appendKeyframe(path: CropPath, keyframe: CropKeyframe): void {
  const isStill = (other?: CropKeyframe): boolean =>
    other !== undefined && Math.abs(other.centerX - keyframe.centerX) < STILL_TOLERANCE;
  if (isStill(path.at(-1)) && isStill(path.at(-2))) path.pop();
  path.push(keyframe);
}
