import type { ImageSize } from '@capture-engine/contract';

import { measureGroupShift, NO_GROUP_SHIFT, type GroupShift } from './group-shift';
import { computeLinkCost } from './link-cost';
import type { Observation } from './observation';
import { solveAssignment } from './solve-assignment';
import { extendTrack, isTrackActive, startTrack, type Track } from './track';

/** The tracks that a pass has after reading one frame. */
export interface TrackedFrame {
  tMs: number;
  tracks: Track[];
}

/**
 * Corrects the forward tracker's output, and returns each trajectory's observations in increasing
 * time. Knowing how each person moves on undoes most of the identity switches at crossings, and
 * each pass starts from cleaner tracks than the last. Empties `forwardFrames` to free their memory.
 */
export function* relinkTracks(
  forwardFrames: TrackedFrame[],
  frameSize: ImageSize,
): Generator<void, Observation[][]> {
  const aspectRatio = frameSize.width / frameSize.height;
  const backwardFrames = yield* trackInReverse(forwardFrames, aspectRatio);
  const secondForwardFrames = yield* trackInReverse(backwardFrames, aspectRatio);
  const secondBackwardFrames = yield* trackInReverse(secondForwardFrames, aspectRatio);
  return yield* collectTrajectories(secondBackwardFrames.reverse());
}

/**
 * Reads `frames` from the last to the first. At each one, the previous pass's tracks summarize the
 * frames not yet read and this pass's tracks summarize the others, and the two sets are paired.
 */
function* trackInReverse(
  frames: TrackedFrame[],
  aspectRatio: number,
): Generator<void, TrackedFrame[]> {
  const reversedFrames: TrackedFrame[] = [];
  const tracks = new Map<number, Track>();
  let nextId = 1;
  let groupShift = NO_GROUP_SHIFT;
  for (let frame = frames.pop(); frame; frame = frames.pop()) {
    for (const track of tracks.values()) {
      if (!isTrackActive(track, frame.tMs)) tracks.delete(track.id);
    }
    const links = linkTracks(frame.tracks, [...tracks.values()], groupShift);
    // Mean edges change slowly, so this frame's shift holds for the next one.
    groupShift = measureGroupShift(links);
    for (const oppositeTrack of frame.tracks) {
      // A person who is hidden in this frame competes for a link, but has nothing to add yet.
      if (oppositeTrack.observation.tMs !== frame.tMs) continue;
      const next = startTrack(oppositeTrack.observation, aspectRatio);
      const linkedTrack = links.get(oppositeTrack);
      const track = linkedTrack ? extendTrack(linkedTrack, next) : { ...next, id: nextId++ };
      tracks.set(track.id, track);
    }
    reversedFrames.push({ tMs: frame.tMs, tracks: [...tracks.values()] });
    yield;
  }
  return reversedFrames;
}

function linkTracks(rows: Track[], columns: Track[], groupShift: GroupShift): Map<Track, Track> {
  return solveAssignment(rows, columns, (row, column) =>
    row.observation.tMs < column.observation.tMs
      ? computeLinkCost(row, column, groupShift)
      : computeLinkCost(column, row, groupShift),
  );
}

function* collectTrajectories(frames: TrackedFrame[]): Generator<void, Observation[][]> {
  const trajectoryById = new Map<number, Observation[]>();
  for (const frame of frames) {
    for (const { id, observation } of frame.tracks) {
      if (observation.tMs !== frame.tMs) continue;
      const trajectory = trajectoryById.get(id) ?? [];
      trajectory.push(observation);
      trajectoryById.set(id, trajectory);
    }
    yield;
  }
  return [...trajectoryById.values()];
}
