import { getArea } from './box-geometry';
import { findMinimum } from './find-minimum';
import type { Person } from './identify-people';
import type { Observation } from './observation';
import { TARGET_LOST_TIMEOUT_MS, type Target } from './target-segment';
import {
  findFirstInRange,
  findTimeIndex,
  intersectRanges,
  sliceTimeRange,
  type TimeRange,
} from './time-series';

/** Consecutive observations of a target. The range runs from the first until the target is lost. */
export interface TargetRun extends TimeRange {
  target: Target;
  observations: Observation[];
}

/** People who appear within this time of the first compete for the automatic choice. */
const AUTOMATIC_CHOICE_WINDOW_MS = 500;

/** Splits the observations of a selected target wherever it is lost. */
export function* listSelectedRuns(
  target: Target,
  observations: readonly Observation[],
  range: TimeRange,
): Generator<void, TargetRun[]> {
  const runs: TargetRun[] = [];
  let run = yield* readRun(target, observations, range);
  while (run) {
    runs.push(run);
    run = yield* readRun(target, observations, { startMs: run.endMs, endMs: range.endMs });
  }
  return runs;
}

/** Follows the largest person until they are lost, and then chooses again. */
export function* listAutomaticRuns(
  people: readonly Person[],
  range: TimeRange,
): Generator<void, TargetRun[]> {
  const runs: TargetRun[] = [];
  let person = choosePerson(people, null, range);
  let remainingRange = range;
  while (person) {
    const target: Target = { kind: 'person', id: person.id, isAutomatic: true };
    const run = yield* readRun(target, person.observations, remainingRange);
    if (!run) break;
    runs.push(run);
    remainingRange = { startMs: run.endMs, endMs: range.endMs };
    person = choosePerson(people, person, remainingRange);
  }
  return runs;
}

/** Returns the largest of the first people to appear, unless `lostPerson` is about to return. */
function choosePerson(
  people: readonly Person[],
  lostPerson: Person | null,
  range: TimeRange,
): Person | null {
  const startMs = people.reduce(
    (earliestMs, { observations }) =>
      Math.min(earliestMs, findFirstInRange(observations, range)?.tMs ?? Infinity),
    Infinity,
  );
  const returnRange = intersectRanges(range, { startMs, endMs: startMs + TARGET_LOST_TIMEOUT_MS });
  if (lostPerson && findFirstInRange(lostPerson.observations, returnRange)) return lostPerson;
  const endMs = Math.min(startMs + AUTOMATIC_CHOICE_WINDOW_MS, range.endMs);
  return findMinimum(
    people,
    ({ observations }) => -sumAreas(sliceTimeRange(observations, { startMs, endMs })),
    0,
  );
}

function sumAreas(observations: Observation[]): number {
  return observations.reduce((total, { box }) => total + getArea(box), 0);
}

function* readRun(
  target: Target,
  observations: readonly Observation[],
  range: TimeRange,
): Generator<void, TargetRun | null> {
  const first = findFirstInRange(observations, range);
  if (!first) return null;
  const run: TargetRun = { target, observations: [], startMs: first.tMs, endMs: range.endMs };
  for (let index = findTimeIndex(observations, first.tMs); ; index++) {
    const observation = observations[index];
    if (!observation || observation.tMs >= run.endMs) return run;
    run.observations.push(observation);
    run.endMs = Math.min(observation.tMs + TARGET_LOST_TIMEOUT_MS, range.endMs);
    yield;
  }
}
