import { blendAppearance, computeAppearanceDistance, type Appearance } from './appearance';
import {
  correctMotion,
  predictMotion,
  startMotion,
  type BoxMeasurement,
  type MotionState,
} from './motion-model';
import type { Observation } from './observation';

export interface MeasuredObservation {
  observation: Observation;
  measurement: BoxMeasurement;
}

/** An immutable summary of one person's observations, up to the latest, which it includes. */
export interface Track extends MeasuredObservation {
  id: number;
  startMs: number;
  observationCount: number;
  motion: MotionState;
  appearance: Appearance | null;
}

/** After this long without an observation, motion says too little and the track ends. */
export const MAX_TRACK_GAP_MS = 4000;
/** False detections rarely last for this many frames. */
export const CONFIRMATION_COUNT = 5;
/** The number of observations that a mean appearance remembers: about two strides. */
const APPEARANCE_WINDOW_COUNT = 20;

const NEW_TRACK_COST = 4;
const YOUNG_TRACK_COST = 4;
const GAP_COST = 1;
const APPEARANCE_NOISE_LEVELS = 12;
const APPEARANCE_LEVELS_PER_NAT = 3;

export function startTrack(id: number, { observation, measurement }: MeasuredObservation): Track {
  return {
    id,
    startMs: observation.tMs,
    observationCount: 1,
    observation,
    measurement,
    motion: startMotion(measurement),
    appearance: observation.appearance,
  };
}

export function extendTrack(
  track: Track,
  { observation, measurement }: MeasuredObservation,
): Track {
  const observationCount = track.observationCount + 1;
  return {
    id: track.id,
    startMs: track.startMs,
    observationCount,
    observation,
    measurement,
    motion: correctMotion(predictMotion(track.motion, measurement.tMs), measurement),
    appearance: updateMeanAppearance(track.appearance, observation, observationCount),
  };
}

/** `observationCount` includes `observation`. */
export function updateMeanAppearance(
  mean: Appearance | null,
  observation: Observation,
  observationCount: number,
): Appearance | null {
  const weight = 1 / Math.min(observationCount, APPEARANCE_WINDOW_COUNT);
  return blendAppearance(mean, observation.appearance, weight);
}

/**
 * Returns the cost, in nats and apart from motion, of continuing `track` at `tMs` with a person who
 * has `appearance`, relative to starting a new track.
 */
export function computeContinuationCost(
  track: Track,
  tMs: number,
  appearance: Appearance | null,
): number {
  const gapCost = GAP_COST * Math.log(Math.max((tMs - track.observation.tMs) / 100, 1));
  const distance = computeAppearanceDistance(track.appearance, appearance) ?? 0;
  const appearanceCost =
    Math.max(distance - APPEARANCE_NOISE_LEVELS, 0) / APPEARANCE_LEVELS_PER_NAT;
  return gapCost + appearanceCost + YOUNG_TRACK_COST / track.observationCount - NEW_TRACK_COST;
}
