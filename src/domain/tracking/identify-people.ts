import { blendAppearance, type Appearance } from './appearance';
import {
  matchReturningPeople,
  type ArrivalProfile,
  type DepartureProfile,
} from './match-returning-people';
import type { Observation } from './observation';
import { CONFIRMATION_COUNT } from './track';

/** One person through a whole take. */
export interface Person {
  /** Counts from 1 in order of first appearance. */
  id: number;
  /** In increasing time. */
  observations: Observation[];
  appearance: Appearance | null;
}

interface Arrival extends ArrivalProfile {
  shotIndex: number;
  observations: Observation[];
  lastObservation: Observation;
}

interface Departure extends DepartureProfile {
  shotIndex: number;
  person: Person;
}

// These limits keep the work for one trajectory constant, however long the take is.
const MAX_DEPARTURE_COUNT = 64;
const MAX_CONCURRENT_ARRIVAL_COUNT = 8;
const MAX_APPEARANCE_SAMPLE_COUNT = 100;

/** Drops unconfirmed trajectories, and joins those of a person who left and came back. */
export function* identifyPeople(trajectoriesByShot: Observation[][][]): Generator<void, Person[]> {
  const arrivals = yield* listArrivals(trajectoriesByShot);
  const people: Person[] = [];
  let departures: Departure[] = [];
  for (const [index, arrival] of arrivals.entries()) {
    // Someone who arrives a moment later may be the better match.
    const concurrentArrivals = arrivals
      .slice(index, index + MAX_CONCURRENT_ARRIVAL_COUNT)
      .filter((other) => other.firstObservation.tMs <= arrival.lastObservation.tMs);
    const departure = matchReturningPeople(concurrentArrivals, departures, canReturn).get(arrival);
    const person = departure?.person ?? {
      id: people.length + 1,
      observations: [],
      appearance: null,
    };
    if (!departure) people.push(person);
    appendArrival(person, arrival);
    departures = departures.filter((other) => other !== departure).slice(1 - MAX_DEPARTURE_COUNT);
    departures.push({
      person,
      shotIndex: arrival.shotIndex,
      observation: arrival.lastObservation,
      appearance: person.appearance,
    });
    yield;
  }
  return people;
}

function* listArrivals(trajectoriesByShot: Observation[][][]): Generator<void, Arrival[]> {
  const arrivals: Arrival[] = [];
  for (const [shotIndex, trajectories] of trajectoriesByShot.entries()) {
    for (const observations of trajectories) {
      const firstObservation = observations[0];
      const lastObservation = observations.at(-1);
      if (!firstObservation || !lastObservation || observations.length < CONFIRMATION_COUNT)
        continue;
      const appearance = computeMeanAppearance(observations);
      arrivals.push({ shotIndex, observations, firstObservation, lastObservation, appearance });
      yield;
    }
  }
  return arrivals.sort(
    ({ firstObservation: first }, { firstObservation: second }) =>
      first.tMs - second.tMs || first.box.x - second.box.x,
  );
}

function computeMeanAppearance(observations: Observation[]): Appearance | null {
  const stride = Math.ceil(observations.length / MAX_APPEARANCE_SAMPLE_COUNT);
  let mean: Appearance | null = null;
  let sampleCount = 0;
  for (let index = 0; index < observations.length; index += stride) {
    const sample = observations[index]?.appearance;
    if (sample) mean = blendAppearance(mean, sample, 1 / ++sampleCount);
  }
  return mean;
}

/** Position and size mean nothing across a camera switch, so there a match needs appearances. */
function canReturn(arrival: Arrival, departure: Departure): boolean {
  const hasAppearances = arrival.appearance !== null && departure.appearance !== null;
  return (
    departure.observation.tMs < arrival.firstObservation.tMs &&
    (hasAppearances || departure.shotIndex === arrival.shotIndex)
  );
}

function appendArrival(person: Person, arrival: Arrival): void {
  for (const observation of arrival.observations) person.observations.push(observation);
  const weight = arrival.observations.length / person.observations.length;
  person.appearance = blendAppearance(person.appearance, arrival.appearance, weight);
}
