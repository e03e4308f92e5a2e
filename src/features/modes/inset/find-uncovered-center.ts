import { clampNumber } from '@/domain/clamp-number';
import { computeInsetGeometry } from '@/domain/modes/inset-geometry';
import type { InsetLayout } from '@/domain/take/take-events';
import type { CameraLayout } from '@/features/camera/layout/camera-layout';
import { doRectsOverlap } from '@/ui/rect';
import type { NormalizedPoint } from '@capture-engine/contract';

/** Returns a center that is clear of the teleprompter, or null when the inset already is. */
export function findUncoveredCenter(
  inset: InsetLayout,
  { isLandscape, regions: { preview, teleprompter, content } }: CameraLayout,
): NormalizedPoint | null {
  const { destinationRect } = computeInsetGeometry(inset, preview);
  const width = destinationRect.width * preview.width;
  const height = destinationRect.height * preview.height;
  const left = preview.left + destinationRect.x * preview.width;
  const top = preview.top + destinationRect.y * preview.height;
  if (!doRectsOverlap({ left, top, width, height }, teleprompter)) return null;

  if (!isLandscape)
    return { x: inset.x, y: (content.top - preview.top + height / 2) / preview.height };

  // The opposite side, because the space right beside the column is the middle of the shot.
  const minX = (content.left - preview.left + width / 2) / preview.width;
  const maxX = minX + (content.width - width) / preview.width;
  return { x: clampNumber(1 - inset.x, minX, maxX), y: inset.y };
}
