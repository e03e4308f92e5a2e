import { getCenterX } from './box-geometry';
import {
  computeErrorCost,
  correctEstimate,
  correctMovingEstimate,
  predictMovingEstimate,
  startMovingEstimate,
  type Estimate,
  type MovingEstimate,
} from './kalman-filters';
import type { Observation } from './observation';

/**
 * A filtered box. Lengths are in frame heights, whatever the aspect ratio. The model runs forwards
 * or backwards in time, and the velocity is in the direction in which it runs.
 */
export interface MotionState {
  tMs: number;
  height: number;
  centerX: MovingEstimate;
  /** Where the feet are, which tells a near person from a far one. */
  bottom: MovingEstimate;
  logHeight: Estimate;
  logWidth: Estimate;
}

// The standard deviation of a detector's error, as a fraction of the box's size on that axis.
const CENTER_NOISE = 0.04;
const BOTTOM_NOISE = 0.02;
const HEIGHT_NOISE = 0.025;
const WIDTH_NOISE = 0.15;

// The standard deviation of the real change in one second, in the same unit: people bend, and
// arms swing.
const HEIGHT_DRIFT = 0.2;
const WIDTH_DRIFT = 0.5;

// The standard deviation of speed, in body heights per second: a slow walk, which is foreshortened
// when it leads towards the camera.
const CENTER_SPEED = 0.3;
const BOTTOM_SPEED = 0.12;
/** People keep their direction for about one step. */
const VELOCITY_DECAY_SEC = 0.7;
/** Body heights per second: a run. */
const MAX_SPEED = 3;
/** Frame heights by which a box can shift at once, when a limb or the camera moves. */
const MAX_JUMP = 0.15;

export function startMotion(observation: Observation, aspectRatio: number): MotionState {
  const { tMs, box, noiseScale } = observation;
  const { height } = box;
  const width = box.width * aspectRatio;
  const centerX = getCenterX(box) * aspectRatio;
  const bottom = box.y + height;
  return {
    tMs,
    height,
    centerX: startMovingEstimate(centerX, noiseScale * CENTER_NOISE * width, CENTER_SPEED * height),
    bottom: startMovingEstimate(bottom, noiseScale * BOTTOM_NOISE * height, BOTTOM_SPEED * height),
    logHeight: { value: Math.log(height), variance: (noiseScale * HEIGHT_NOISE) ** 2 },
    logWidth: { value: Math.log(width), variance: (noiseScale * WIDTH_NOISE) ** 2 },
  };
}

/** Advances `state` to `measurement`, which is the state of a single observation. */
export function updateMotion(state: MotionState, measurement: MotionState): MotionState {
  const elapsedSec = Math.abs(measurement.tMs - state.tMs) / 1000;
  const driftScale = Math.sqrt(elapsedSec);
  const centerX = predictPosition(state.centerX, elapsedSec, CENTER_SPEED * state.height);
  const bottom = predictPosition(state.bottom, elapsedSec, BOTTOM_SPEED * state.height);
  const heightDrift = driftScale * HEIGHT_DRIFT;
  const logHeight = correctEstimate(state.logHeight, measurement.logHeight, heightDrift);
  return {
    tMs: measurement.tMs,
    height: Math.exp(logHeight.value),
    centerX: correctMovingEstimate(centerX, measurement.centerX),
    bottom: correctMovingEstimate(bottom, measurement.bottom),
    logHeight,
    logWidth: correctEstimate(state.logWidth, measurement.logWidth, driftScale * WIDTH_DRIFT),
  };
}

/**
 * Returns the negative log-likelihood, in nats, that `earlier`, which ran forwards, and `later`,
 * which ran backwards, describe one person. It is infinite when nobody could move that far.
 */
export function computeMotionCost(earlier: MotionState, later: MotionState): number {
  const elapsedSec = (later.tMs - earlier.tMs) / 1000;
  const height = (earlier.height + later.height) / 2;
  const distance = Math.abs(later.centerX.value - earlier.centerX.value);
  if (distance > MAX_JUMP + MAX_SPEED * height * elapsedSec) return Infinity;
  const driftScale = Math.sqrt(elapsedSec);
  // Converts both position densities to body heights, so that near and far people cost the same.
  const unitCost = -2 * Math.log(height);
  return (
    unitCost +
    computePositionCost(earlier.centerX, later.centerX, elapsedSec, CENTER_SPEED * height) +
    computePositionCost(earlier.bottom, later.bottom, elapsedSec, BOTTOM_SPEED * height) +
    computeDriftCost(earlier.logHeight, later.logHeight, driftScale * HEIGHT_DRIFT) +
    computeDriftCost(earlier.logWidth, later.logWidth, driftScale * WIDTH_DRIFT)
  );
}

function predictPosition(
  position: MovingEstimate,
  elapsedSec: number,
  typicalSpeed: number,
): MovingEstimate {
  return predictMovingEstimate(position, elapsedSec, VELOCITY_DECAY_SEC, typicalSpeed);
}

function computePositionCost(
  earlier: MovingEstimate,
  backward: MovingEstimate,
  elapsedSec: number,
  typicalSpeed: number,
): number {
  const forward = predictPosition(earlier, elapsedSec, typicalSpeed);
  const error = forward.value - backward.value;
  const variance = forward.variance + backward.variance;
  const positionCost = computeErrorCost(error, variance);
  const hasMeasuredVelocity = backward.covariance !== 0;
  if (!hasMeasuredVelocity) return positionCost;

  // The two velocities of one person are opposite. Their sum is scored given the position error,
  // and relative to what the backward velocity costs for an unrelated person.
  const covariance = forward.covariance - backward.covariance;
  const velocityCost = computeErrorCost(
    forward.velocity + backward.velocity - (covariance * error) / variance,
    forward.velocityVariance + backward.velocityVariance - (covariance * covariance) / variance,
  );
  const unrelatedVariance = typicalSpeed ** 2 + backward.velocityVariance;
  return positionCost + velocityCost - computeErrorCost(backward.velocity, unrelatedVariance);
}

function computeDriftCost(first: Estimate, second: Estimate, drift: number): number {
  const variance = first.variance + second.variance + drift * drift;
  return computeErrorCost(first.value - second.value, variance);
}
