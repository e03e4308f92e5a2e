import { getCenterX } from './box-geometry';
import {
  computeErrorCost,
  correctEstimate,
  correctMovingEstimate,
  predictEstimate,
  predictMovingEstimate,
  type Estimate,
  type MovingEstimate,
} from './kalman-filters';
import type { Observation } from './observation';

/** A box as the model sees it. Lengths are in frame heights, whatever the aspect ratio. */
export interface BoxMeasurement {
  tMs: number;
  height: number;
  centerX: Estimate;
  bottom: Estimate;
  logHeight: Estimate;
  logWidth: Estimate;
}

export interface MotionState extends BoxMeasurement {
  centerX: MovingEstimate;
}

const CENTER_NOISE = 0.025;
const BOTTOM_NOISE = 0.015;
const LOG_HEIGHT_NOISE = 0.03;
const LOG_WIDTH_NOISE = 0.1;

const BOTTOM_DRIFT = 0.05;
const LOG_HEIGHT_DRIFT = 0.1;
const LOG_WIDTH_DRIFT = 0.3;

const TYPICAL_SPEED = 0.35;
const VELOCITY_DECAY_SEC = 0.75;

export function measureBox(observation: Observation, aspectRatio: number): BoxMeasurement {
  const { tMs, box, noiseScale } = observation;
  const createEstimate = (value: number, noise: number): Estimate => ({
    value,
    variance: (noise * noiseScale) ** 2,
  });
  return {
    tMs,
    height: box.height,
    centerX: createEstimate(getCenterX(box) * aspectRatio, CENTER_NOISE * box.height),
    bottom: createEstimate(box.y + box.height, BOTTOM_NOISE * box.height),
    logHeight: createEstimate(Math.log(box.height), LOG_HEIGHT_NOISE),
    logWidth: createEstimate(Math.log(box.width * aspectRatio), LOG_WIDTH_NOISE),
  };
}

export function startMotion(measurement: BoxMeasurement): MotionState {
  const { value, variance } = measurement.centerX;
  const velocityVariance = (TYPICAL_SPEED * measurement.height) ** 2;
  return {
    ...measurement,
    centerX: { value, variance, velocity: 0, velocityVariance, covariance: 0 },
  };
}

export function predictMotion(state: MotionState, tMs: number): MotionState {
  const elapsedSec = (tMs - state.tMs) / 1000;
  const speedVariance = (TYPICAL_SPEED * state.height) ** 2;
  return {
    tMs,
    height: state.height,
    centerX: predictMovingEstimate(state.centerX, elapsedSec, VELOCITY_DECAY_SEC, speedVariance),
    bottom: predictEstimate(state.bottom, elapsedSec, BOTTOM_DRIFT * state.height),
    logHeight: predictEstimate(state.logHeight, elapsedSec, LOG_HEIGHT_DRIFT),
    logWidth: predictEstimate(state.logWidth, elapsedSec, LOG_WIDTH_DRIFT),
  };
}

export function correctMotion(prediction: MotionState, measurement: BoxMeasurement): MotionState {
  const logHeight = correctEstimate(prediction.logHeight, measurement.logHeight);
  return {
    tMs: measurement.tMs,
    height: Math.exp(logHeight.value),
    centerX: correctMovingEstimate(prediction.centerX, measurement.centerX),
    bottom: correctEstimate(prediction.bottom, measurement.bottom),
    logHeight,
    logWidth: correctEstimate(prediction.logWidth, measurement.logWidth),
  };
}

/** Returns the negative log-likelihood of `measurement`, in nats. */
export function computeMotionCost(prediction: MotionState, measurement: BoxMeasurement): number {
  // Converts both position densities to body heights, so that near and far people cost the same.
  const unitCost = -2 * Math.log(measurement.height);
  return (
    unitCost +
    computeErrorCost(prediction.centerX, measurement.centerX) +
    computeErrorCost(prediction.bottom, measurement.bottom) +
    computeErrorCost(prediction.logHeight, measurement.logHeight) +
    computeErrorCost(prediction.logWidth, measurement.logWidth)
  );
}
