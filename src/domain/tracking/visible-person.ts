import type { ImageSize, NormalizedRect } from '@capture-engine/contract';

import { getArea, getCenterX, getCenterY } from './box-geometry';
import type { Observation } from './observation';

/** A circle around a person's head. */
export interface Ring {
  /** A fraction of the frame width. */
  centerX: number;
  /** A fraction of the frame height. */
  centerY: number;
  /** A fraction of the frame height. */
  radius: number;
}

export interface VisiblePerson {
  id: number;
  box: NormalizedRect;
  ring: Ring;
  isTarget: boolean;
}

/** A ring stays this long without an observation, so that missed detections do not blink. */
export const RING_HOLD_MS = 500;

// Ring radii, as multiples of the side of a square with the box's area. Both leave room for hair.
const FACE_RING_SCALE = 0.9;
const BODY_RING_SCALE = 0.19;
/** The distance from the top of a body to the center of its head, in ring radii. */
const HEAD_DEPTH_IN_RADII = 0.65;

export function computeRing({ box, face }: Observation, frameSize: ImageSize): Ring {
  const side = Math.sqrt((getArea(face ?? box) * frameSize.width) / frameSize.height);
  if (face) {
    return { centerX: getCenterX(face), centerY: getCenterY(face), radius: FACE_RING_SCALE * side };
  }
  const radius = BODY_RING_SCALE * side;
  return { centerX: getCenterX(box), centerY: box.y + HEAD_DEPTH_IN_RADII * radius, radius };
}
