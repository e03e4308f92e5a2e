import { computeAppearanceDistance, type Appearance } from './appearance';
import { getCenterX } from './box-geometry';
import type { Observation } from './observation';
import { solveAssignment } from './solve-assignment';

/** A person's mean appearance, with the observation at which they left or arrived. */
export interface PersonProfile {
  observation: Observation;
  appearance: Appearance | null;
}

/** sRGB levels. The mean appearances of two people usually differ by more than this. */
export const SAME_PERSON_LEVELS = 27;
/** The distance assumed without an appearance, which leaves position and size to decide. */
const UNKNOWN_APPEARANCE_LEVELS = 12;
/** The full penalty, for returning a frame width away or at e times the height. */
const DISPLACEMENT_LEVELS = 15;
/** Frame widths per second. Someone who appears farther away than this allows is someone else. */
const MAX_UNSEEN_SPEED = 0.2;

/** Pairs people who arrived with people who left earlier, however long ago. */
export function matchReturningPeople<Arrival extends PersonProfile, Absent extends PersonProfile>(
  arrivals: readonly Arrival[],
  absentPeople: readonly Absent[],
  canPair: (arrival: Arrival, absentPerson: Absent) => boolean,
): Map<Arrival, Absent> {
  return solveAssignment(arrivals, absentPeople, (arrival, absentPerson) =>
    canPair(arrival, absentPerson) ? computeReturnCost(arrival, absentPerson) : Infinity,
  );
}

function computeReturnCost(arrival: PersonProfile, absentPerson: PersonProfile): number {
  const entryBox = arrival.observation.box;
  const exitBox = absentPerson.observation.box;
  const offsetX = Math.abs(getCenterX(entryBox) - getCenterX(exitBox));
  const absenceSec = (arrival.observation.tMs - absentPerson.observation.tMs) / 1000;
  if (offsetX > exitBox.width + entryBox.width + MAX_UNSEEN_SPEED * absenceSec) return Infinity;
  const displacement = offsetX + Math.abs(Math.log(entryBox.height / exitBox.height));
  const distance =
    computeAppearanceDistance(arrival.appearance, absentPerson.appearance) ??
    UNKNOWN_APPEARANCE_LEVELS;
  return distance + DISPLACEMENT_LEVELS * Math.min(displacement, 1) - SAME_PERSON_LEVELS;
}
