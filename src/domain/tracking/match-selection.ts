import { computeAppearanceDistance } from './appearance';
import { getCenterX, getCenterY } from './box-geometry';
import { findMinimum } from './find-minimum';
import type { Person } from './identify-people';
import { SAME_PERSON_LEVELS } from './match-returning-people';
import { createObjectValidator } from './object-validator';
import type { Observation } from './observation';
import type { TargetSelection } from './target-selection';
import { findTimeIndex, sliceAroundTime, type TimeRange } from './time-series';

// Stabilization scales and shifts the file against the preview. Each tolerance is a difference
// between the two boxes of one person that is still ordinary, and costs 1.
/** A fraction of the frame. */
const POSITION_TOLERANCE = 0.1;
const LOG_HEIGHT_TOLERANCE = 0.4;
const APPEARANCE_TOLERANCE_LEVELS = 20;
const TIME_TOLERANCE_MS = 500;
const MAX_SELECTION_COST = 5;
/** Replaces the costs of position, size and time for someone who was tapped and then left. */
const ABSENCE_COST = 2.5;

/** Returns the person whom the user tapped in `shot`, or null when the take never shows them. */
export function* matchPersonSelection(
  selection: TargetSelection,
  people: readonly Person[],
  shot: TimeRange,
): Generator<void, Person | null> {
  const candidates: { person: Person; cost: number }[] = [];
  for (const person of people) {
    const observation = findSelectedObservation(selection, person.observations, shot);
    if (observation)
      candidates.push({ person, cost: computeSelectionCost(selection, observation) });
    // A person who was tapped before the recording may be out of frame when it starts.
    const distance = computeAppearanceDistance(selection.appearance, person.appearance);
    if (distance !== null && distance < SAME_PERSON_LEVELS) {
      candidates.push({ person, cost: ABSENCE_COST + distance / APPEARANCE_TOLERANCE_LEVELS });
    }
    yield;
  }
  return findMinimum(candidates, ({ cost }) => cost, MAX_SELECTION_COST)?.person ?? null;
}

/** Returns those of `observations` that show the object which the user held in `shot`. */
export function* matchObjectSelection(
  selection: TargetSelection,
  observations: readonly Observation[],
  shot: TimeRange,
): Generator<void, Observation[]> {
  const seed =
    findSelectedObservation(selection, observations, shot) ??
    observations[findTimeIndex(observations, selection.tMs)] ??
    observations.at(-1);
  if (!seed) return [];
  const seedIndex = findTimeIndex(observations, seed.tMs);
  const earlier = yield* validateObservations(seed, observations.slice(0, seedIndex).reverse());
  const later = yield* validateObservations(seed, observations.slice(seedIndex));
  return earlier.reverse().concat(later);
}

function* validateObservations(
  seed: Observation,
  observations: Observation[],
): Generator<void, Observation[]> {
  const validator = createObjectValidator(seed);
  const accepted: Observation[] = [];
  for (const observation of observations) {
    if (validator.acceptObservation(observation)) accepted.push(observation);
    yield;
  }
  return accepted;
}

function findSelectedObservation(
  selection: TargetSelection,
  observations: readonly Observation[],
  shot: TimeRange,
): Observation | null {
  const maxOffsetMs = MAX_SELECTION_COST * TIME_TOLERANCE_MS;
  const nearbyObservations = sliceAroundTime(observations, selection.tMs, maxOffsetMs, shot);
  return findMinimum(nearbyObservations, (observation) =>
    computeSelectionCost(selection, observation),
  );
}

function computeSelectionCost(selection: TargetSelection, observation: Observation): number {
  const offset = Math.hypot(
    getCenterX(observation.box) - getCenterX(selection.box),
    getCenterY(observation.box) - getCenterY(selection.box),
  );
  const distance = computeAppearanceDistance(selection.appearance, observation.appearance);
  return (
    offset / POSITION_TOLERANCE +
    Math.abs(Math.log(observation.box.height / selection.box.height)) / LOG_HEIGHT_TOLERANCE +
    (distance === null ? 1 : distance / APPEARANCE_TOLERANCE_LEVELS) +
    Math.abs(observation.tMs - selection.tMs) / TIME_TOLERANCE_MS
  );
}
