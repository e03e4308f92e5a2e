import { blendAppearance, type Appearance } from './appearance';
import { isExtentChange, isLikelyPicture } from './body-extent';
import { startMotion, updateMotion, type MotionState } from './motion-model';
import type { Observation } from './observation';

/** An immutable summary of one person's observations, read forwards or backwards in time. */
export interface Track {
  id: number;
  /** The observation that was read first. */
  firstObservation: Observation;
  /** The observation that was read last. */
  observation: Observation;
  observationCount: number;
  /** The number of clear observations that would carry as much information. */
  evidence: number;
  /** True when every observation looks like a picture of a face. */
  isPicture: boolean;
  motion: MotionState;
  // Means over a longer time than `motion` remembers, so they outlast a crouch or a crossing.
  meanTop: number;
  meanBottom: number;
  appearance: Appearance | null;
}

/** After this long without an observation, motion says nothing and the track ends. */
export const MAX_TRACK_GAP_MS = 6000;
/** A short track is probably false, so each observation earns only this much of that gap. */
const GAP_PER_OBSERVATION_MS = 750;
/** False detections rarely last for this many frames. */
export const CONFIRMATION_COUNT = 5;
// The numbers of clear observations that the means remember. Colors change sooner than stature
// and distance, because the background is part of them.
const EDGE_WINDOW_COUNT = 60;
const APPEARANCE_WINDOW_COUNT = 12;

/** The result has the `id` 0, until a tracker keeps it as a track of its own. */
export function startTrack(observation: Observation, aspectRatio: number): Track {
  const motion = startMotion(observation, aspectRatio);
  return {
    id: 0,
    firstObservation: observation,
    observation,
    observationCount: 1,
    evidence: 1 / observation.noiseScale ** 2,
    isPicture: isLikelyPicture(observation),
    motion,
    meanTop: observation.box.y,
    meanBottom: motion.bottom.value,
    appearance: observation.appearance,
  };
}

/** `next` is the track of a single observation. */
export function extendTrack(track: Track, next: Track): Track {
  const evidence = track.evidence + next.evidence;
  const edgeWeight = next.evidence / Math.min(evidence, EDGE_WINDOW_COUNT);
  const appearanceWeight = next.evidence / Math.min(evidence, APPEARANCE_WINDOW_COUNT);
  const motion = updateMotion(track.motion, next.motion);
  // The earlier size and bottom edge describe another part of the body, so they start again.
  const hasNewExtent = isExtentChange(track.observation, next.observation);
  const bottomWeight = hasNewExtent ? 1 : edgeWeight;
  return {
    id: track.id,
    firstObservation: track.firstObservation,
    observation: next.observation,
    observationCount: track.observationCount + 1,
    evidence,
    isPicture: track.isPicture && next.isPicture,
    motion: hasNewExtent ? { ...next.motion, centerX: motion.centerX } : motion,
    meanTop: track.meanTop + edgeWeight * (next.meanTop - track.meanTop),
    meanBottom: track.meanBottom + bottomWeight * (next.meanBottom - track.meanBottom),
    appearance: blendAppearance(track.appearance, next.appearance, appearanceWeight),
  };
}

export function isTrackActive({ observation, observationCount }: Track, tMs: number): boolean {
  const maxGapMs = Math.min(observationCount * GAP_PER_OBSERVATION_MS, MAX_TRACK_GAP_MS);
  return Math.abs(tMs - observation.tMs) <= maxGapMs;
}
