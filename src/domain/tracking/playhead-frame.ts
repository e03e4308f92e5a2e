import type { NormalizedRect } from '@capture-engine/contract';

import type { TakeTracks } from './associate-detections';
import { findMinimum } from './find-minimum';
import type { Observation } from './observation';
import type { TargetSegment } from './target-segment';
import type { TargetSelection } from './target-selection';
import { findRangeAt, sliceAroundTime } from './time-series';
import { computeRing, RING_HOLD_MS, type VisiblePerson } from './visible-person';

/** What to draw over a recorded frame. */
interface PlayheadFrame {
  people: VisiblePerson[];
  objectBox: NormalizedRect | null;
}

export function getPlayheadFrame(
  tracks: TakeTracks,
  segments: readonly TargetSegment[],
  tMs: number,
): PlayheadFrame {
  const segment = findRangeAt(segments, tMs);
  const people = tracks.people.flatMap(({ id, observations }) => {
    const observation = findVisibleObservation(tracks, observations, tMs);
    if (!observation) return [];
    const isTarget = segment?.target?.kind === 'person' && segment.target.id === id;
    return { id, box: observation.box, ring: computeRing(observation, tracks.frameSize), isTarget };
  });
  const objectObservations = segment?.target?.kind === 'object' ? segment.observations : [];
  const objectBox = findVisibleObservation(tracks, objectObservations, tMs)?.box ?? null;
  return { people, objectBox };
}

/** Returns the selection for a tap on a ring at `tMs`, or null when that person has none there. */
export function createPersonSelection(
  tracks: TakeTracks,
  { personId, tMs, startMs }: { personId: number; tMs: number; startMs: number },
): TargetSelection | null {
  const person = tracks.people.find(({ id }) => id === personId);
  const observation = person && findVisibleObservation(tracks, person.observations, tMs);
  if (!observation) return null;
  const { box, appearance } = observation;
  return { kind: 'person', tMs: observation.tMs, startMs, box, appearance, point: null };
}

function findVisibleObservation(
  { shots }: TakeTracks,
  observations: readonly Observation[],
  tMs: number,
): Observation | null {
  const shot = findRangeAt(shots, tMs);
  const nearbyObservations = shot ? sliceAroundTime(observations, tMs, RING_HOLD_MS, shot) : [];
  return findMinimum(nearbyObservations, (observation) => Math.abs(observation.tMs - tMs));
}
