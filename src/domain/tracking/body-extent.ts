import { computeOverlapFraction, getCenterX } from './box-geometry';
import type { Observation } from './observation';

// An upper body against the full body. A farther person is narrower as well as shorter.
const MAX_UPPER_BODY_HEIGHT_RATIO = 0.6;
const MIN_UPPER_BODY_WIDTH_RATIO = 0.7;
/** The difference between the two top edges, in upper-body heights: about half a head. */
const MAX_TOP_OFFSET = 0.2;
/** A short box that a nearer one covers by more than this is a second person. */
const MAX_UPPER_BODY_OCCLUSION = 0.3;
/** Frame heights. Detectors fall back to the upper body only for people near the camera. */
const MIN_FULL_BODY_HEIGHT = 0.45;

/**
 * Returns true when two observations show one head with different parts of its body. Detectors
 * alternate between the full body, the upper body and the face alone.
 */
export function isExtentChange(first: Observation, second: Observation): boolean {
  if (first.isEstimated !== second.isEstimated && first.face && second.face) {
    return computeOverlapFraction(first.face, second.face) > 0.5;
  }
  return isUpperBodyOf(first, second) || isUpperBodyOf(second, first);
}

/** Returns true for a face whose body would be in full view, yet is not detected. */
export function isLikelyPicture({ isEstimated, box }: Observation): boolean {
  return isEstimated && box.height < 1 - box.y;
}

function isUpperBodyOf(upper: Observation, full: Observation): boolean {
  return (
    upper.box.height < MAX_UPPER_BODY_HEIGHT_RATIO * full.box.height &&
    upper.box.width > MIN_UPPER_BODY_WIDTH_RATIO * full.box.width &&
    Math.abs(upper.box.y - full.box.y) < MAX_TOP_OFFSET * upper.box.height &&
    Math.abs(getCenterX(upper.box) - getCenterX(full.box)) < full.box.width / 2 &&
    full.box.height > MIN_FULL_BODY_HEIGHT &&
    upper.occlusion < MAX_UPPER_BODY_OCCLUSION
  );
}
