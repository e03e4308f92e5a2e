import type { ImageSize } from '@capture-engine/contract';

import { computeLinkCost } from './link-cost';
import type { Observation } from './observation';
import { solveAssignment } from './solve-assignment';
import { extendTrack, isTrackActive, startTrack, type Track } from './track';

/** The forward tracker's output for one frame. */
export interface TrackedFrame {
  tMs: number;
  tracks: Track[];
}

/**
 * Walks backwards through `frames`, cuts all tracks at each one and joins the parts again. Knowing
 * how each person moves on undoes most of the identity switches at crossings.
 * Empties `frames` to free them, and returns each trajectory's observations in increasing time.
 */
export function* relinkTracks(
  frames: TrackedFrame[],
  frameSize: ImageSize,
): Generator<void, Observation[][]> {
  // The `id` of a backward track is the index of its trajectory.
  const trajectories: Observation[][] = [];
  const backwardTracks = new Set<Track>();
  for (let frame = frames.pop(); frame; frame = frames.pop()) {
    for (const track of backwardTracks) {
      if (!isTrackActive(track, frame.tMs)) backwardTracks.delete(track);
    }
    const links = solveAssignment(frame.tracks, [...backwardTracks], computeLinkCost);
    for (const forwardTrack of frame.tracks) {
      const { observation } = forwardTrack;
      // A person who is hidden in this frame competes for a link, but has nothing to add yet.
      if (observation.tMs !== frame.tMs) continue;
      const next = startTrack(observation, frameSize.width / frameSize.height);
      const backwardTrack = links.get(forwardTrack);
      if (backwardTrack) {
        backwardTracks.delete(backwardTrack);
        backwardTracks.add(extendTrack(backwardTrack, next));
        trajectories[backwardTrack.id]?.push(observation);
      } else {
        backwardTracks.add({ ...next, id: trajectories.length });
        trajectories.push([observation]);
      }
    }
    yield;
  }
  return trajectories.map((observations) => observations.reverse());
}
