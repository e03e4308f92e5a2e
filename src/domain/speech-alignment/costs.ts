import type { Boundary } from './index-script';

// A cost is a negative log-likelihood ratio against speech that is not in the script, which
// therefore costs 0. The first four are per Latin letter.

/** A match that follows a match: the evidence that the script is being read. */
export const RUN_MATCH_COST = -0.8;
/** A single letter often matches by chance. */
export const FIRST_MATCH_COST = -0.15;
/** A misrecognized word keeps about its length, so this is less than `GAP_COST`. */
export const SUBSTITUTION_COST = 0.6;
/** A letter that only the transcript or only the script has. */
export const GAP_COST = 0.8;

/** Speakers ad-lib mostly between sentences. */
export const AD_LIB_START_COSTS: Record<Boundary, number> = { sentence: 4, word: 5.5, none: 7 };
/** Outweighs two letters of an ad-lib that match the script by chance. */
export const AD_LIB_END_COST = 1.5;

/** Skips and retakes mostly go to the start of a sentence. */
const JUMP_COSTS: Record<Boundary, number> = { sentence: 5, word: 9, none: 11 };
/** A longer jump has more destinations that can match by chance, so it needs more evidence. */
const JUMP_COST_PER_LOG_DISTANCE = 1.2;
const SENTENCE_LETTER_COUNT = 40;

/** `distance` is in letters, and `boundary` is the one at the destination. */
export function computeJumpCost(distance: number, boundary: Boundary): number {
  return (
    JUMP_COSTS[boundary] + JUMP_COST_PER_LOG_DISTANCE * Math.log1p(distance / SENTENCE_LETTER_COUNT)
  );
}
