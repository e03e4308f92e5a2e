import type { DetectionFrame, ImageSize } from '@capture-engine/contract';

import { createForwardTracker } from './forward-tracker';
import { identifyPeople, type Person } from './identify-people';
import { readObservations, type Observation } from './observation';
import { relinkTracks, type TrackedFrame } from './relink-tracks';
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
  const frames = yield* selectOrderedFrames(take.frames);
  const trajectoriesByShot: Observation[][][] = [];
  const objectObservations: Observation[] = [];
  for (const shot of shots) {
    const tracker = createForwardTracker(frameSize);
    const trackedFrames: TrackedFrame[] = [];
    for (const frame of sliceTimeRange(frames, shot)) {
      trackedFrames.push({ tMs: frame.tMs, tracks: tracker.trackFrame(frame) });
      objectObservations.push(...readObservations(frame, 'object').slice(0, 1));
      yield;
    }
    trajectoriesByShot.push(yield* relinkTracks(trackedFrames, frameSize));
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

/** Discards each frame whose time is invalid or out of order. */
function* selectOrderedFrames(
  frames: readonly DetectionFrame[],
): Generator<void, DetectionFrame[]> {
  const orderedFrames: DetectionFrame[] = [];
  let previousMs = -Infinity;
  for (const [index, frame] of frames.entries()) {
    const nextMs = frames[index + 1]?.tMs ?? Infinity;
    // Keeping one time that jumps ahead would discard all the frames that it jumps over.
    const isAhead = previousMs < nextMs && nextMs < frame.tMs;
    if (Number.isFinite(frame.tMs) && frame.tMs > previousMs && !isAhead) {
      orderedFrames.push(frame);
      previousMs = frame.tMs;
    }
    yield;
  }
  return orderedFrames;
}
