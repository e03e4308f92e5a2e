import type { NormalizedRect } from '@capture-engine/contract';

export const FULL_FRAME: NormalizedRect = { x: 0, y: 0, width: 1, height: 1 };

/** Where a layer is read and drawn; see `RenderLayer.keyframeValues` for the units. */
export interface LayerGeometry {
  sourceRect: NormalizedRect;
  destinationRect: NormalizedRect;
  cornerRadius: number;
}

interface Keyframe extends LayerGeometry {
  tMs: number;
}

/** Returns `RenderLayer.keyframeValues` for keyframes in increasing time. */
export function packKeyframes(keyframes: Keyframe[]): number[] {
  const values: number[] = [];
  for (const { tMs, sourceRect: source, destinationRect: destination, cornerRadius } of keyframes) {
    values.push(tMs, source.x, source.y, source.width, source.height);
    values.push(destination.x, destination.y, destination.width, destination.height, cornerRadius);
  }
  return values;
}
