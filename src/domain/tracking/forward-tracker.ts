import type { DetectionFrame, ImageSize } from '@capture-engine/contract';

import { computeMotionCost, measureBox, predictMotion } from './motion-model';
import { observePeople } from './observe-people';
import { solveAssignment } from './solve-assignment';
import {
  computeContinuationCost,
  extendTrack,
  MAX_TRACK_GAP_MS,
  startTrack,
  type Track,
} from './track';

export interface ForwardTracker {
  /** Takes frames in increasing time, and returns the tracks that have not ended. */
  update(frame: DetectionFrame): Track[];
}

/** Tracks everyone, because a box that another person explains cannot capture the target. */
export function createForwardTracker(frameSize: ImageSize): ForwardTracker {
  const aspectRatio = frameSize.width / frameSize.height;
  let tracks: Track[] = [];
  let nextId = 1;

  function update(frame: DetectionFrame): Track[] {
    const candidates = observePeople(frame).map((observation) => ({
      observation,
      measurement: measureBox(observation, aspectRatio),
    }));
    const predictions = tracks
      .filter((track) => frame.tMs - track.observation.tMs <= MAX_TRACK_GAP_MS)
      .map((track) => ({ track, motion: predictMotion(track.motion, frame.tMs) }));
    const matches = solveAssignment(
      predictions,
      candidates,
      ({ track, motion }, { observation, measurement }) =>
        computeMotionCost(motion, measurement) +
        computeContinuationCost(track, frame.tMs, observation.appearance),
    );
    const continuedTracks = predictions.map((prediction) => {
      const match = matches.get(prediction);
      return match ? extendTrack(prediction.track, match) : prediction.track;
    });
    const matchedCandidates = new Set(matches.values());
    const newTracks = candidates
      .filter((candidate) => !matchedCandidates.has(candidate))
      .sort((first, second) => first.observation.box.x - second.observation.box.x)
      .map((candidate) => startTrack(nextId++, candidate));
    tracks = continuedTracks.concat(newTracks);
    return tracks;
  }

  return { update };
}
