import { computeAppearanceDistance } from './appearance';
import { isExtentChange } from './body-extent';
import { NO_GROUP_SHIFT, type GroupShift } from './group-shift';
import { computeMotionCost } from './motion-model';
import { DETECTION_INTERVAL_MS } from './observation';
import { MAX_TRACK_GAP_MS, type Track } from './track';

// All costs are in nats.

/** Saved for each established track that a link continues: people seldom appear or vanish. */
const TRACK_END_COST = 9;
/** The evidence at which a track is as likely to be a person as a run of false detections. */
const EVEN_ODDS_EVIDENCE = 7;

/** For each factor of e in the length of a gap. */
const GAP_COST = 3.25;
/** Taken off `GAP_COST` for each end of the gap at which a nearer person explains it. */
const OCCLUSION_DISCOUNT = 1;

// For a difference of one body height between mean edges. The top edge shows a person's stature,
// and the bottom edge their distance, which changes more.
const MEAN_TOP_COST = 15;
const MEAN_BOTTOM_COST = 8.5;
/** Body heights. A larger difference costs no more, as people do sit down and come closer. */
const MAX_EDGE_DIFFERENCE = 0.3;

/** sRGB levels by which one person's appearance varies with pose and background. */
const APPEARANCE_NOISE_LEVELS = 15;
const APPEARANCE_COST_PER_LEVEL = 0.5;
/** Light and framing change colors at once, so within this time they only rank possible links. */
const MAX_UNBROKEN_GAP_MS = 500;

/** Replaces the costs of motion and edges. Two boxes that agree well cost a little less. */
const EXTENT_CHANGE_COST = -7;

/**
 * Returns the cost of joining two tracks, relative to leaving them apart. `earlier` was read
 * forwards; `later` was read backwards or is a single observation.
 */
export function computeLinkCost(earlier: Track, later: Track, groupShift = NO_GROUP_SHIFT): number {
  const geometryCost = isExtentChange(earlier.observation, later.observation)
    ? EXTENT_CHANGE_COST
    : computeMotionCost(earlier.motion, later.motion) +
      computeMeanEdgeCost(earlier, later, groupShift);
  if (geometryCost === Infinity) return Infinity;

  const gapMs = later.observation.tMs - earlier.observation.tMs;
  const intervalCount = Math.max(gapMs / DETECTION_INTERVAL_MS, 1);
  const occlusion = earlier.observation.occlusion + later.observation.occlusion;
  const gapCost = (GAP_COST - OCCLUSION_DISCOUNT * occlusion) * Math.log(intervalCount);
  // With an abrupt limit, two wrong links just inside it would beat a right one and a new track.
  const fade = 1 - (gapMs / MAX_TRACK_GAP_MS) ** 2;
  const savedCost = fade * (computeEndCost(earlier) + computeEndCost(later));
  const cost = geometryCost + gapCost - savedCost;
  if (cost >= 0) return cost;

  const appearanceCost = computeAppearanceCost(earlier, later);
  const isUnbroken = gapMs <= MAX_UNBROKEN_GAP_MS && occlusion === 0;
  // The product is close to the sum for a small `appearanceCost`, but stays negative.
  return isUnbroken ? cost * Math.exp(appearanceCost / cost) : cost + appearanceCost;
}

function computeMeanEdgeCost(earlier: Track, later: Track, shift: GroupShift): number {
  const { height } = earlier.motion;
  const topDifference = Math.abs(later.meanTop - earlier.meanTop - shift.top) / height;
  const bottomDifference = Math.abs(later.meanBottom - earlier.meanBottom - shift.bottom) / height;
  return (
    MEAN_TOP_COST * Math.min(topDifference, MAX_EDGE_DIFFERENCE) +
    MEAN_BOTTOM_COST * Math.min(bottomDifference, MAX_EDGE_DIFFERENCE)
  );
}

function computeAppearanceCost(first: Track, second: Track): number {
  const distance = computeAppearanceDistance(first.appearance, second.appearance) ?? 0;
  return APPEARANCE_COST_PER_LEVEL * Math.max(distance - APPEARANCE_NOISE_LEVELS, 0);
}

function computeEndCost({ evidence }: Track): number {
  return (TRACK_END_COST * evidence) / (evidence + EVEN_ODDS_EVIDENCE);
}
