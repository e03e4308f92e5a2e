import { isLikelyPicture } from './body-extent';
import { getArea } from './box-geometry';
import { findMinimum } from './find-minimum';
import type { Person } from './identify-people';
import type { Observation } from './observation';
import { MAX_OCCLUSION_MS, TARGET_LOST_TIMEOUT_MS, type Target } from './target-segment';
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
  const candidates = yield* excludePictures(people);
  let person = choosePerson(candidates, null, range);
  let remainingRange = range;
  while (person) {
    const target: Target = { kind: 'person', id: person.id, isAutomatic: true };
    const run = yield* readRun(target, person.observations, remainingRange);
    if (!run) break;
    runs.push(run);
    remainingRange = { startMs: run.endMs, endMs: range.endMs };
    person = choosePerson(candidates, person, remainingRange);
  }
  return runs;
}

/** When everyone looks like a picture, the detector is missing bodies, and nobody is excluded. */
function* excludePictures(people: readonly Person[]): Generator<void, readonly Person[]> {
  const realPeople: Person[] = [];
  for (const person of people) {
    for (const observation of person.observations) {
      yield;
      if (isLikelyPicture(observation)) continue;
      realPeople.push(person);
      break;
    }
  }
  return realPeople.length > 0 ? realPeople : people;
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

/** A run continues through an occlusion, because a hold would leave too little time to pan. */
function* readRun(
  target: Target,
  observations: readonly Observation[],
  range: TimeRange,
): Generator<void, TargetRun | null> {
  const first = findFirstInRange(observations, range);
  if (!first) return null;
  const run: TargetRun = { target, observations: [], startMs: first.tMs, endMs: range.endMs };
  let deadlineMs = range.endMs;
  for (let index = findTimeIndex(observations, first.tMs); ; index++) {
    const observation = observations[index];
    if (!observation || observation.tMs >= deadlineMs) return run;
    deadlineMs = Math.min(observation.tMs + MAX_OCCLUSION_MS, range.endMs);
    run.observations.push(observation);
    run.endMs = Math.min(observation.tMs + TARGET_LOST_TIMEOUT_MS, range.endMs);
    yield;
  }
}
