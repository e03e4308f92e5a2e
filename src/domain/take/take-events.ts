import type { CameraPosition } from '@capture-engine/contract';

export interface CameraSwitch {
  tMs: number;
  camera: CameraPosition;
}

export type InsetShape = 'rect' | 'rounded' | 'circle';

/** The inset of Dual and Reaction. `x` and `y` are its center, as fractions of the frame. */
export interface InsetLayout {
  x: number;
  y: number;
  shape: InsetShape;
}

export interface InsetLayoutChange extends InsetLayout {
  tMs: number;
}

export interface ReactionClipStart {
  tMs: number;
  isClipAudibleInMicrophone: boolean;
}

/** Scheduled when the take starts, so `tMs` may be after its end. */
export interface TimelapseIntervalChange {
  tMs: number;
  intervalMs: number;
}
