import type { DetectionFrame, ImageSize } from '@capture-engine/contract';

import { createForwardTracker } from './forward-tracker';
import { identifyPeople, type Person } from './identify-people';
import { readObservations, type Observation } from './observation';
import { relinkTracks } from './relink-tracks';
import { sliceTimeRange, type TimeRange } from './time-series';

export interface TakeDetections {
  frames: readonly DetectionFrame[];
  /** The times of camera switches. */
  cutTimesMs: readonly number[];
  durationMs: number;
  /** Upright pixels. */
  frameSize: ImageSize;
}

/** Who is where in a take. It does not depend on the selections, so it is computed once. */
export interface TakeTracks {
  frameSize: ImageSize;
  /** The ranges between camera switches, which together cover the take. */
  shots: TimeRange[];
  people: Person[];
  /** The native object tracker's output, in increasing time. */
  objectObservations: Observation[];
}

/** Groups the detections of a take by person. Yields after each frame. */
export function* associateDetections(take: TakeDetections): Generator<void, TakeTracks> {
  const { frameSize } = take;
  const shots = splitIntoShots(take);
  const frames = yield* selectOrderedFrames(take);
  const trajectoriesByShot: Observation[][][] = [];
  const objectObservations: Observation[] = [];
  for (const shot of shots) {
    const tracker = createForwardTracker(frameSize);
    const tracksByFrame = [];
    for (const frame of sliceTimeRange(frames, shot)) {
      tracksByFrame.push({ tMs: frame.tMs, tracks: tracker.update(frame) });
      objectObservations.push(...readObservations(frame, 'object').slice(0, 1));
      yield;
    }
    trajectoriesByShot.push(yield* relinkTracks(tracksByFrame));
  }
  const people = yield* identifyPeople(trajectoriesByShot);
  return { frameSize, shots, people, objectObservations };
}

function splitIntoShots({ cutTimesMs, durationMs }: TakeDetections): TimeRange[] {
  if (!Number.isFinite(durationMs) || durationMs <= 0) return [];
  const innerCutTimesMs = new Set(cutTimesMs.filter((tMs) => tMs > 0 && tMs < durationMs));
  const startTimesMs = [0, ...innerCutTimesMs].sort((first, second) => first - second);
  return startTimesMs.map((startMs, index) => ({
    startMs,
    endMs: startTimesMs[index + 1] ?? durationMs,
  }));
}

/** Discards each frame whose time is outside the take or does not increase. */
function* selectOrderedFrames(take: TakeDetections): Generator<void, DetectionFrame[]> {
  const frames: DetectionFrame[] = [];
  let previousMs = -Infinity;
  for (const frame of take.frames) {
    if (frame.tMs > previousMs && frame.tMs < take.durationMs) {
      frames.push(frame);
      previousMs = frame.tMs;
    }
    yield;
  }
  return frames;
}
