import { clampNumber } from '@/domain/clamp-number';
import { getCenterX } from '@/domain/tracking/box-geometry';
import type { Observation } from '@/domain/tracking/observation';

import { DEAD_ZONE_RADIUS } from './crop-spring';

/** The width of a head with its ears and hair, in face widths. */
const HEAD_WIDTH_IN_FACES = 1.4;

/** Returns the center of the box, moved as far as is needed to keep the head inside the crop. */
export function computeTargetX({ box, face }: Observation, cropWidth: number): number {
  if (!face) return getCenterX(box);
  const headWidth = HEAD_WIDTH_IN_FACES * face.width;
  const maxOffset = Math.max((cropWidth - headWidth) / 2 - DEAD_ZONE_RADIUS, 0);
  return clampNumber(getCenterX(box), getCenterX(face) - maxOffset, getCenterX(face) + maxOffset);
}
