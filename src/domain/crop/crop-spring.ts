import { clampNumber } from '@/domain/clamp-number';

import { clampCropCenter } from './crop-geometry';

/** In source widths, and source widths per second. */
export interface SpringState {
  centerX: number;
  velocity: number;
}

const TIME_CONSTANT_SEC = 0.4;
/** A critically damped spring trails a steadily moving target by twice its time constant. */
export const SPRING_LAG_MS = 2 * TIME_CONSTANT_SEC * 1000;
/** A target this near to the center, in source widths, exerts no force: swaying moves nothing. */
export const DEAD_ZONE_RADIUS = 0.025;

/** Advances a critically damped spring in closed form, which is stable for any `elapsedMs`. */
export function advanceSpring(
  state: SpringState,
  targetX: number,
  elapsedMs: number,
  cropWidth: number,
): SpringState {
  const restX = clampCropCenter(
    clampNumber(state.centerX, targetX - DEAD_ZONE_RADIUS, targetX + DEAD_ZONE_RADIUS),
    cropWidth,
  );
  const elapsedSec = elapsedMs / 1000;
  const decay = Math.exp(-elapsedSec / TIME_CONSTANT_SEC);
  const offset = state.centerX - restX;
  const travel = (state.velocity + offset / TIME_CONSTANT_SEC) * elapsedSec;
  return {
    centerX: clampCropCenter(restX + (offset + travel) * decay, cropWidth),
    velocity: (state.velocity - travel / TIME_CONSTANT_SEC) * decay,
  };
}
