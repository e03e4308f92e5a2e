import type { DetectionFrame } from '@capture-engine/contract';

import { findMinimum } from './find-minimum';
import { matchReturningPeople } from './match-returning-people';
import type { ObjectValidator } from './object-validator';
import { readObservations, type Observation } from './observation';
import { CONFIRMATION_COUNT, type Track } from './track';

interface LivePersonTarget {
  kind: 'person';
  isAutomatic: boolean;
  track: Track;
  /** People who were seen together with the target, and so are known to be someone else. */
  bystanders: Track[];
}

interface LiveObjectTarget {
  kind: 'object';
  observation: Observation;
  validator: ObjectValidator;
}

export type LiveTarget = LivePersonTarget | LiveObjectTarget;

/** Bounds the memory and the work of a viewfinder that stays open. */
const MAX_BYSTANDER_COUNT = 16;

export function getLatestObservation(target: LiveTarget): Observation {
  return target.kind === 'person' ? target.track.observation : target.observation;
}

export function chooseAutomaticTarget(tracks: Track[], tMs: number): LiveTarget | null {
  const track = findMinimum(
    selectConfirmedTracks(tracks, tMs),
    ({ motion }) => -(motion.logWidth.value + motion.logHeight.value),
  );
  return track && { kind: 'person', isAutomatic: true, track, bystanders: [] };
}

export function updateLiveTarget(
  target: LiveTarget,
  tracks: Track[],
  frame: DetectionFrame,
): LiveTarget {
  if (target.kind === 'person') return updatePersonTarget(target, tracks, frame.tMs);
  const [observation] = readObservations(frame, 'object');
  const isVisible = observation && target.validator.acceptObservation(observation);
  return isVisible ? { ...target, observation } : target;
}

function selectConfirmedTracks(tracks: Track[], tMs: number): Track[] {
  return tracks.filter(
    (track) => track.observation.tMs === tMs && track.observationCount >= CONFIRMATION_COUNT,
  );
}

function updatePersonTarget(target: LivePersonTarget, tracks: Track[], tMs: number): LiveTarget {
  const track = tracks.find(({ id }) => id === target.track.id) ?? target.track;
  const others = selectConfirmedTracks(tracks, tMs).filter((other) => other !== track);
  if (target.isAutomatic && track.isPicture) {
    const nextTarget = chooseAutomaticTarget(
      others.filter((other) => !other.isPicture),
      tMs,
    );
    if (nextTarget) return nextTarget;
  }
  const arrivals = others.filter((other) => startsAfter(other, track));
  const bystanders = [
    ...others.filter((other) => !startsAfter(other, track)),
    ...target.bystanders.filter(({ id }) => !others.some((other) => other.id === id)),
  ].slice(0, MAX_BYSTANDER_COUNT);
  const matches = matchReturningPeople(arrivals, [track, ...bystanders], startsAfter);
  const returnedTrack = arrivals.find((arrival) => matches.get(arrival) === track);
  return { ...target, track: returnedTrack ?? track, bystanders };
}

function startsAfter(later: Track, earlier: Track): boolean {
  return later.firstObservation.tMs > earlier.observation.tMs;
}
