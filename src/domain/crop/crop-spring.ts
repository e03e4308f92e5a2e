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

/** Limits `targetX` to the range in which the spring stops with the crop inside the frame. */
export function clampTargetX(targetX: number, cropWidth: number): number {
  return clampCropCenter(targetX, cropWidth - 2 * DEAD_ZONE_RADIUS);
}

/** Returns the position nearest to `centerX` that has `targetX` in its dead zone. */
export function applyDeadZone(centerX: number, targetX: number): number {
  return clampNumber(centerX, targetX - DEAD_ZONE_RADIUS, targetX + DEAD_ZONE_RADIUS);
}

/** Starts at the speed of a steady pan towards `targetX`, so that a shot opens without a jolt. */
export function startSpring(startX: number, targetX: number, cropWidth: number): SpringState {
  const centerX = clampCropCenter(startX, cropWidth);
  const restX = clampCropCenter(applyDeadZone(centerX, targetX), cropWidth);
  return { centerX, velocity: (restX - centerX) / (SPRING_LAG_MS / 1000) };
}

/** Advances a critically damped spring in closed form, which is stable for any `elapsedMs`. */
export function advanceSpring(
  state: SpringState,
  anchorX: number,
  elapsedMs: number,
  cropWidth: number,
): SpringState {
  const restX = clampCropCenter(anchorX, cropWidth);
  const elapsedSec = elapsedMs / 1000;
  const decay = Math.exp(-elapsedSec / TIME_CONSTANT_SEC);
  const offset = state.centerX - restX;
  const travel = (state.velocity + offset / TIME_CONSTANT_SEC) * elapsedSec;
  return {
    centerX: clampCropCenter(restX + (offset + travel) * decay, cropWidth),
    velocity: (state.velocity - travel / TIME_CONSTANT_SEC) * decay,
  };
}
