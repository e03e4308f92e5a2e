import { computeInsetGeometry, DEFAULT_INSET_LAYOUT } from '@/domain/modes/inset-geometry';
import type { InsetLayoutChange } from '@/domain/take/take-events';
import type { ImageSize, RenderLayer } from '@capture-engine/contract';

import { packKeyframes } from './keyframes';

/** Samples of one drag are closer than this. After a longer gap, the inset was at rest. */
const MAX_MOVE_DURATION_MS = 60;
/** Shorter than any frame, so that no frame shows a shape between two. */
const SHAPE_CHANGE_DURATION_MS = 1;

/** Returns layouts in strictly increasing time, between which linear interpolation is faithful. */
function insertHolds(changes: InsetLayoutChange[]): InsetLayoutChange[] {
  const layouts: InsetLayoutChange[] = [];
  for (const change of changes) {
    const previous = layouts.at(-1) ?? { ...change, tMs: -1 };
    const tMs = Math.max(change.tMs, previous.tMs + 1);
    const isMove = change.shape === previous.shape;
    const holdEndMs = tMs - (isMove ? MAX_MOVE_DURATION_MS : SHAPE_CHANGE_DURATION_MS);
    if (holdEndMs > previous.tMs) layouts.push({ ...previous, tMs: holdEndMs });
    layouts.push({ ...change, tMs });
  }
  return layouts;
}

/** Returns the layer that replays the inset's logged moves and changes of shape. */
export function createInsetLayer(
  sourceUri: string,
  changes: InsetLayoutChange[],
  frameSize: ImageSize,
): RenderLayer {
  const layouts = changes.length > 0 ? insertHolds(changes) : [{ ...DEFAULT_INSET_LAYOUT, tMs: 0 }];
  const keyframes = layouts.map((layout) => ({
    tMs: layout.tMs,
    ...computeInsetGeometry(layout, frameSize),
  }));
  return {
    sourceUri,
    imageSequenceFps: null,
    startMs: 0,
    keyframeValues: packKeyframes(keyframes),
  };
}
