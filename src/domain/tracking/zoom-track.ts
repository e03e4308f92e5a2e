import type { NormalizedRect } from '@capture-engine/contract';

import { clipToFrame } from './box-geometry';
import { startTrack, type Track } from './track';

/** The motion model follows a smaller zoom ratio between two frames, as in a pinch, unaided. */
const MIN_ZOOM_JUMP_RATIO = 1.25;

export function isZoomJump(zoomRatio: number): boolean {
  return Math.max(zoomRatio, 1 / zoomRatio) >= MIN_ZOOM_JUMP_RATIO;
}

/** Restarts the geometry of `track` where a zoom about the frame's center puts its person. */
export function zoomTrack(track: Track, zoomRatio: number, aspectRatio: number): Track {
  const { box, face } = track.observation;
  const observation = {
    ...track.observation,
    box: zoomBox(box, zoomRatio),
    face: face && zoomBox(face, zoomRatio),
  };
  const { motion, meanTop, meanBottom } = startTrack(observation, aspectRatio);
  return { ...track, observation, motion, meanTop, meanBottom };
}

function zoomBox({ x, y, width, height }: NormalizedRect, zoomRatio: number): NormalizedRect {
  const box = {
    x: 0.5 + (x - 0.5) * zoomRatio,
    y: 0.5 + (y - 0.5) * zoomRatio,
    width: width * zoomRatio,
    height: height * zoomRatio,
  };
  // A box that is wholly outside the frame keeps its position, for a zoom back out.
  return clipToFrame(box) ?? box;
}
