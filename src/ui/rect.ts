export interface Size {
  width: number;
  height: number;
}

/** In points, from the top-left corner of the parent view. */
export interface Rect extends Size {
  left: number;
  top: number;
}

interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createRect({ left, top, right, bottom }: Edges): Rect {
  return { left, top, width: right - left, height: bottom - top };
}

export function createCenteredSquare(centerX: number, centerY: number, size: number): Rect {
  return { left: centerX - size / 2, top: centerY - size / 2, width: size, height: size };
}

/** Returns the largest size of `aspectRatio` (width over height) that fits in `bounds`. */
export function fitSize(bounds: Size, aspectRatio: number): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
