import { clampNumber } from '@/domain/clamp-number';
import type { LayerGeometry } from '@/domain/render-plan/keyframes';
import type { InsetLayout, InsetShape } from '@/domain/take/take-events';
import type { ImageSize, NormalizedPoint, NormalizedRect } from '@capture-engine/contract';

/** The inset's shorter side and its distance from the edges, in shorter sides of the frame. */
const INSET_SIZE = 0.38;
const EDGE_MARGIN = 0.025;

const SHAPES: Record<InsetShape, { elongation: number; cornerRadius: number }> = {
  rect: { elongation: 4 / 3, cornerRadius: 0 },
  rounded: { elongation: 4 / 3, cornerRadius: 0.16 },
  circle: { elongation: 1, cornerRadius: 0.5 },
};

export const NEXT_INSET_SHAPES: Record<InsetShape, InsetShape> = {
  rect: 'rounded',
  rounded: 'circle',
  circle: 'rect',
};

export const DEFAULT_INSET_LAYOUT: InsetLayout = { x: 0.2, y: 0.36, shape: 'circle' };

function createCenteredRect(width: number, height: number): NormalizedRect {
  'worklet';
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Returns the largest centered rectangle in `frame` that has the aspect ratio of `content`. */
export function computeFittedRect(content: ImageSize, frame: ImageSize): NormalizedRect {
  'worklet';
  const ratio = (content.width * frame.height) / (content.height * frame.width);
  return ratio < 1 ? createCenteredRect(ratio, 1) : createCenteredRect(1, 1 / ratio);
}

/**
 * Returns where the inset is drawn, for the viewfinder and for the rendered file alike. The inset's
 * camera has the aspect ratio of `frame`.
 */
export function computeInsetGeometry(layout: InsetLayout, frame: ImageSize): LayerGeometry {
  'worklet';
  const { elongation, cornerRadius } = SHAPES[layout.shape];
  const shortEdge = Math.min(frame.width, frame.height);
  const side = INSET_SIZE * shortEdge;
  const size =
    frame.width > frame.height
      ? { width: side * elongation, height: side }
      : { width: side, height: side * elongation };
  const width = size.width / frame.width;
  const height = size.height / frame.height;
  const marginX = (EDGE_MARGIN * shortEdge) / frame.width;
  const marginY = (EDGE_MARGIN * shortEdge) / frame.height;

  return {
    sourceRect: computeFittedRect(size, frame),
    destinationRect: {
      x: clampNumber(layout.x - width / 2, marginX, 1 - width - marginX),
      y: clampNumber(layout.y - height / 2, marginY, 1 - height - marginY),
      width,
      height,
    },
    cornerRadius,
  };
}

/** Returns the center at which the inset is drawn, which keeps it inside the frame. */
export function clampInsetCenter(layout: InsetLayout, frame: ImageSize): NormalizedPoint {
  'worklet';
  const { x, y, width, height } = computeInsetGeometry(layout, frame).destinationRect;
  return { x: x + width / 2, y: y + height / 2 };
}
