import type { Observation } from './observation';
import type { TargetKind } from './target-selection';
import type { TimeRange } from './time-series';

/** A target that has not been seen for longer than this is lost. Until then, the crop holds. */
export const TARGET_LOST_TIMEOUT_MS = 2000;
/** The longest gap in detections that counts as a pass behind something, and not as leaving. */
export const MAX_OCCLUSION_MS = 4000;

export interface Target {
  kind: TargetKind;
  /** A `Person.id`, or for an object its position among the selected objects, from 1. */
  id: number;
  isAutomatic: boolean;
}

/** A range in which the crop follows one target without losing it, or rests at the center. */
export interface TargetSegment extends TimeRange {
  /** Null while the target is lost or nobody has appeared. */
  target: Target | null;
  /** The target's observations within the range, in increasing time. */
  observations: Observation[];
  /** True at the start of the take and at a camera switch, where the crop jumps. */
  startsWithCut: boolean;
}
