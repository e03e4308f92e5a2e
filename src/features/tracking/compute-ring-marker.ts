import type { VisiblePerson } from '@/domain/tracking/visible-person';
import type { Size } from '@/ui/rect';
import { TOUCH_TARGET_SIZE } from '@/ui/theme';

import type { Marker } from './use-marker-style';

/**
 * Returns a ring's touch target, with the ring at its top. Where controls cover the top
 * `coveredHeight` points of the picture, the target extends below them.
 */
export function computeRingMarker(
  { id, ring }: Pick<VisiblePerson, 'id' | 'ring'>,
  pictureSize: Size,
  coveredHeight: number,
): Marker {
  'worklet';
  const diameter = Math.max(2 * ring.radius * pictureSize.height, TOUCH_TARGET_SIZE);
  const left = ring.centerX * pictureSize.width - diameter / 2;
  const top = ring.centerY * pictureSize.height - diameter / 2;
  const height = Math.max(diameter, coveredHeight + TOUCH_TARGET_SIZE - top);
  return { id, rect: { left, top, width: diameter, height } };
}
