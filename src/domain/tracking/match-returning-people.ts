import { computeAppearanceDistance, type Appearance } from './appearance';
import { getCenterX } from './box-geometry';
import type { Observation } from './observation';
import { solveAssignment } from './solve-assignment';

export interface ArrivalProfile {
  firstObservation: Observation;
  /** The mean since `firstObservation`. */
  appearance: Appearance | null;
}

export interface DepartureProfile {
  /** The last one before the person left. */
  observation: Observation;
  /** The mean until `observation`. */
  appearance: Appearance | null;
}

/** sRGB levels. The mean appearances of two people usually differ by more than this. */
export const SAME_PERSON_LEVELS = 27;
/** The distance assumed without an appearance, which leaves position and size to decide. */
const UNKNOWN_APPEARANCE_LEVELS = 12;
/** The full penalty, for returning a frame width away or at e times the height. */
const DISPLACEMENT_LEVELS = 15;
/** An absence of this length halves that penalty: there was time to walk around the camera. */
const DISPLACEMENT_HALVING_SEC = 10;
/** Frame widths per second. Someone who appears farther away than this allows is someone else. */
const MAX_UNSEEN_SPEED = 0.2;
/** Allowed in addition after a dropout, whose cause also changes the colors in the box. */
const DROPOUT_LEVELS = 18;
/** A jump, a fall or a lens switch is over within this time. */
const MAX_DROPOUT_SEC = 3;
/** One person cannot leave, and another enter on the same side, in less than this. */
const MIN_EXCHANGE_SEC = 1;
/** Frame widths. A box this near to a side may be entering or leaving. */
const SIDE_MARGIN = 0.05;

/** Pairs people who arrived with people who left earlier, however long ago. */
export function matchReturningPeople<
  Arrival extends ArrivalProfile,
  Absent extends DepartureProfile,
>(
  arrivals: readonly Arrival[],
  absentPeople: readonly Absent[],
  canPair: (arrival: Arrival, absentPerson: Absent) => boolean,
): Map<Arrival, Absent> {
  return solveAssignment(arrivals, absentPeople, (arrival, absentPerson) =>
    canPair(arrival, absentPerson) ? computeReturnCost(arrival, absentPerson) : Infinity,
  );
}

function computeReturnCost(arrival: ArrivalProfile, absentPerson: DepartureProfile): number {
  const entry = arrival.firstObservation;
  const exit = absentPerson.observation;
  const offsetX = Math.abs(getCenterX(entry.box) - getCenterX(exit.box));
  const absenceSec = (entry.tMs - exit.tMs) / 1000;
  if (offsetX > exit.box.width + entry.box.width + MAX_UNSEEN_SPEED * absenceSec) return Infinity;
  const displacement = offsetX + Math.abs(Math.log(entry.box.height / exit.box.height));
  const displacementCost =
    (DISPLACEMENT_LEVELS * Math.min(displacement, 1)) / (1 + absenceSec / DISPLACEMENT_HALVING_SEC);
  const distance =
    computeAppearanceDistance(arrival.appearance, absentPerson.appearance) ??
    UNKNOWN_APPEARANCE_LEVELS;
  const maxCost = SAME_PERSON_LEVELS + (isDropout(exit, entry, absenceSec) ? DROPOUT_LEVELS : 0);
  return distance + displacementCost - maxCost;
}

/** Returns true when nothing but the detector explains the gap between `exit` and `entry`. */
function isDropout(exit: Observation, entry: Observation, absenceSec: number): boolean {
  if (exit.occlusion > 0 || entry.occlusion > 0) return false;
  return absenceSec < (isAtSide(exit) || isAtSide(entry) ? MIN_EXCHANGE_SEC : MAX_DROPOUT_SEC);
}

function isAtSide({ box }: Observation): boolean {
  return box.x < SIDE_MARGIN || box.x + box.width > 1 - SIDE_MARGIN;
}
