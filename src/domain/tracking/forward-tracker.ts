import type { DetectionFrame, ImageSize } from '@capture-engine/contract';

import { computeLinkCost } from './link-cost';
import { observePeople } from './observe-people';
import { solveAssignment } from './solve-assignment';
import { extendTrack, isTrackActive, startTrack, type Track } from './track';
import { zoomTrack } from './zoom-track';

interface ForwardTracker {
  /** Takes frames in increasing time, and returns the tracks that have not ended. */
  trackFrame(frame: DetectionFrame): Track[];
  /** `zoomRatio` is the magnification of the next frame divided by that of the last one. */
  applyZoom(zoomRatio: number): void;
}

/** Tracks everyone, because a box that another person explains cannot capture the target. */
export function createForwardTracker(frameSize: ImageSize): ForwardTracker {
  const aspectRatio = frameSize.width / frameSize.height;
  let tracks: Track[] = [];
  let nextId = 1;

  function trackFrame(frame: DetectionFrame): Track[] {
    const candidates = observePeople(frame).map((person) => startTrack(person, aspectRatio));
    const activeTracks = tracks.filter((track) => isTrackActive(track, frame.tMs));
    const candidateByTrack = solveAssignment(activeTracks, candidates, computeLinkCost);
    const continuedTracks = activeTracks.map((track) => {
      const candidate = candidateByTrack.get(track);
      return candidate ? extendTrack(track, candidate) : track;
    });
    const matchedCandidates = new Set(candidateByTrack.values());
    const newTracks = candidates
      .filter((candidate) => !matchedCandidates.has(candidate))
      .sort((first, second) => first.observation.box.x - second.observation.box.x)
      .map((candidate) => ({ ...candidate, id: nextId++ }));
    tracks = continuedTracks.concat(newTracks);
    return tracks;
  }

  function applyZoom(zoomRatio: number): void {
    tracks = tracks.map((track) => zoomTrack(track, zoomRatio, aspectRatio));
  }

  return { trackFrame, applyZoom };
}
