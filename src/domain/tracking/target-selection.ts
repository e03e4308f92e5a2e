import type { NormalizedPoint, NormalizedRect } from '@capture-engine/contract';

export type TargetKind = 'person' | 'object';

/** The user's choice of whom or what to follow. It is matched to a track by position and color. */
export interface TargetSelection {
  kind: TargetKind;
  /** The time of the frame in which `box` was seen. */
  tMs: number;
  /** The time from which the target is followed: `tMs`, or 0 for a whole clip. */
  startMs: number;
  box: NormalizedRect;
  appearance: number[] | null;
  /** The touched point of an object. */
  point: NormalizedPoint | null;
}
