import { DETECTION_INTERVAL_MS } from '@/domain/tracking/observation';
import type { TargetSegment } from '@/domain/tracking/target-segment';

import { computeTargetX } from './compute-target-x';
import { FRAME_CENTER_X, sampleCropPath, type CropKeyframe, type CropPath } from './crop-path';
import { clampTargetX, SPRING_LAG_MS } from './crop-spring';
import { smoothTargetPath } from './smooth-target-path';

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
  return yield* smoothTargetPath(samples, cropWidth);
}

/** Where nobody is waiting in view, a ramp makes a gentler pan than the spring's step response. */
function createLeadIn(startMs: number, startX: number, entrance?: CropKeyframe): CropPath {
  const start = { tMs: startMs + SPRING_LAG_MS, centerX: startX };
  const end = entrance
    ? { tMs: entrance.tMs - ENTRANCE_MARGIN_MS, centerX: entrance.centerX }
    : { tMs: start.tMs + RECENTERING_DURATION_MS, centerX: FRAME_CENTER_X };
  return start.tMs < end.tMs ? [start, end] : [];
}
