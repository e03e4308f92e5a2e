import { blendAppearance, computeAppearanceDistance } from './appearance';
import type { Observation } from './observation';

/** A confidence below this share of the recent mean shows that the native tracker is guessing. */
const MIN_CONFIDENCE_RATIO = 0.4;
/** sRGB levels from the recent mean. More shows that the box has slipped onto something else. */
const MAX_APPEARANCE_LEVELS = 45;
/** The weight of one observation in the means, which thus adapt in about a second. */
const ADAPTATION_WEIGHT = 0.1;

export interface ObjectValidator {
  /** Returns whether `observation` still shows the object, and learns from it if so. */
  acceptObservation(observation: Observation): boolean;
}

/** A native tracker goes on reporting a box after its object has gone; this detects the loss. */
export function createObjectValidator(
  seed: Pick<Observation, 'confidence' | 'appearance'>,
): ObjectValidator {
  let { confidence, appearance } = seed;
  return {
    acceptObservation(observation) {
      const distance = computeAppearanceDistance(appearance, observation.appearance) ?? 0;
      if (distance > MAX_APPEARANCE_LEVELS) return false;
      if (observation.confidence < MIN_CONFIDENCE_RATIO * confidence) return false;
      confidence += ADAPTATION_WEIGHT * (observation.confidence - confidence);
      appearance = blendAppearance(appearance, observation.appearance, ADAPTATION_WEIGHT);
      return true;
    },
  };
}
