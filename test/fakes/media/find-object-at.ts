import type { Detection, NormalizedPoint } from '@capture-engine/contract';

/** How far outside an object's box a touch still selects it, as a fraction of the frame. */
const TOUCH_MARGIN = 0.05;

export function findObjectAt(
  detections: Detection[],
  point: NormalizedPoint,
): Detection | undefined {
  return detections.find(
    ({ kind, x, y, width, height }) =>
      kind === 'object' &&
      Math.abs(x + width / 2 - point.x) <= width / 2 + TOUCH_MARGIN &&
      Math.abs(y + height / 2 - point.y) <= height / 2 + TOUCH_MARGIN,
  );
}
