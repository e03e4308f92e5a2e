import type { Appearance } from './appearance';
import {
  computeMotionCost,
  correctMotion,
  predictMotion,
  startMotion,
  type BoxMeasurement,
  type MotionState,
} from './motion-model';
import type { Observation } from './observation';
import { solveAssignment } from './solve-assignment';
import {
  computeContinuationCost,
  MAX_TRACK_GAP_MS,
  updateMeanAppearance,
  type Track,
} from './track';

/** The part of a trajectory that follows the frame being relinked. */
interface Suffix {
  /** Latest first. */
  observations: Observation[];
  /** The earliest measurements, in increasing time. */
  measurements: [BoxMeasurement, ...BoxMeasurement[]];
  appearance: Appearance | null;
  /** The cost of `measurements` when they start a new track. */
  unlinkedCost: number;
}

/** The number of observations that a link is scored on: enough to show a direction of travel. */
const LINK_OBSERVATION_COUNT = 6;
/** Nats. Later observations do not redeem a link whose first one costs more than this. */
const MAX_FIRST_COST = 4;

/**
 * Walks backwards through the forward tracker's output, cuts all tracks at each frame and joins
 * the parts again. Knowing how each person moves on undoes most identity switches at crossings.
 * Empties `tracksByFrame`, and returns the observations of each trajectory in increasing time.
 */
export function* relinkTracks(
  tracksByFrame: { tMs: number; tracks: Track[] }[],
): Generator<void, Observation[][]> {
  const trajectories: Observation[][] = [];
  const suffixes = new Set<Suffix>();
  for (let frame = tracksByFrame.pop(); frame; frame = tracksByFrame.pop()) {
    for (const suffix of suffixes) {
      if (suffix.measurements[0].tMs - frame.tMs > MAX_TRACK_GAP_MS) suffixes.delete(suffix);
    }
    const suffixByTrack = solveAssignment(frame.tracks, [...suffixes], computeLinkCost);
    for (const track of frame.tracks) {
      // A track that is hidden in this frame competes for a suffix, and takes it when it is seen.
      if (track.observation.tMs !== frame.tMs) continue;
      const suffix = suffixByTrack.get(track);
      const extendedSuffix = prependObservation(track, suffix);
      suffixes.add(extendedSuffix);
      if (suffix) suffixes.delete(suffix);
      else trajectories.push(extendedSuffix.observations);
    }
    yield;
  }
  return trajectories.map((observations) => observations.reverse());
}

function prependObservation({ observation, measurement }: Track, suffix?: Suffix): Suffix {
  const observations = suffix?.observations ?? [];
  observations.push(observation);
  const laterMeasurements = suffix?.measurements.slice(0, LINK_OBSERVATION_COUNT - 1) ?? [];
  return {
    observations,
    measurements: [measurement, ...laterMeasurements],
    appearance: updateMeanAppearance(suffix?.appearance ?? null, observation, observations.length),
    unlinkedCost: computeSequenceCost(startMotion(measurement), laterMeasurements),
  };
}

function computeLinkCost(track: Track, suffix: Suffix): number {
  const first = suffix.measurements[0];
  if (first.tMs - track.observation.tMs > MAX_TRACK_GAP_MS) return Infinity;
  const continuationCost = computeContinuationCost(track, first.tMs, suffix.appearance);
  const firstCost = computeMotionCost(predictMotion(track.motion, first.tMs), first);
  if (continuationCost + firstCost > MAX_FIRST_COST) return Infinity;
  const linkedCost = computeSequenceCost(track.motion, suffix.measurements);
  return continuationCost + linkedCost - suffix.unlinkedCost;
}

function computeSequenceCost(initialState: MotionState, measurements: BoxMeasurement[]): number {
  let state = initialState;
  let cost = 0;
  for (const measurement of measurements) {
    const prediction = predictMotion(state, measurement.tMs);
    cost += computeMotionCost(prediction, measurement);
    state = correctMotion(prediction, measurement);
  }
  return cost;
}
