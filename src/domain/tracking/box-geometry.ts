import type { NormalizedRect } from '@capture-engine/contract';

export function getCenterX(box: NormalizedRect): number {
  return box.x + box.width / 2;
}

export function getCenterY(box: NormalizedRect): number {
  return box.y + box.height / 2;
}

export function getArea(box: NormalizedRect): number {
  return box.width * box.height;
}

/** Returns the share of `first` that lies inside `second`. */
export function computeOverlapFraction(first: NormalizedRect, second: NormalizedRect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > 0 && height > 0 ? (width * height) / getArea(first) : 0;
}

/** A fraction of the frame, about one pixel in HD. Smaller sizes make the filters singular. */
const MIN_BOX_SIZE = 0.001;

/** Returns the part of `box` inside the frame, or null when that is empty or not finite. */
export function clipToFrame(box: NormalizedRect): NormalizedRect | null {
  if (!Number.isFinite(box.x + box.y + box.width + box.height)) return null;
  const x = Math.max(box.x, 0);
  const y = Math.max(box.y, 0);
  const width = Math.min(box.width - (x - box.x), 1 - x);
  const height = Math.min(box.height - (y - box.y), 1 - y);
  return width >= MIN_BOX_SIZE && height >= MIN_BOX_SIZE ? { x, y, width, height } : null;
}
