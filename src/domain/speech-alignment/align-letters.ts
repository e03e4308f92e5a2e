import type { Alignment, Hypothesis } from './alignment';
import {
  AD_LIB_END_COST,
  AD_LIB_START_COSTS,
  FIRST_MATCH_COST,
  GAP_COST,
  RUN_MATCH_COST,
  SUBSTITUTION_COST,
} from './costs';
import { findJumps, NEARBY_SEARCH, WHOLE_SCRIPT_SEARCH } from './find-jumps';
import { getBoundary, type ScriptIndex } from './index-script';
import { getLetterWeight } from './letters';

/** A hypothesis that costs this much more than the best is dropped. It admits a nearby jump. */
const BEAM_WIDTH = 12;
/** A jump gets credit for at most this many past letters, which outweigh the cost of any jump. */
const RECENT_LETTER_COUNT = 32;
/** The speech matches the script when its last letters, about one word, cost at most this much. */
const CONFIRMATION = { letterCount: 4, maxCost: -0.5 };

/** Computes the next column of the edit distance table, for the cells of at most `maxCost`. */
function advanceHypotheses(
  { letters }: ScriptIndex,
  { costByPosition, recentLetters }: Alignment,
  letter: string,
  maxCost: number,
): Map<number, number> {
  const weight = getLetterWeight(letter.charCodeAt(0));
  const gapCost = GAP_COST * weight;
  const previousLetter = recentLetters.slice(-1);

  function computeLetterCost(position: number): number {
    if (letters[position] !== letter) return SUBSTITUTION_COST * weight;
    return (letters[position - 1] === previousLetter ? RUN_MATCH_COST : FIRST_MATCH_COST) * weight;
  }

  const nextCosts = new Map<number, number>();
  let position = 0;
  for (const start of Int32Array.from(costByPosition.keys()).sort()) {
    if (start < position) continue;
    position = start;
    // The cost of reaching `position` from the one before it, by reading or omitting a letter.
    let arrivalCost = Infinity;
    do {
      const previousCost = costByPosition.get(position) ?? Infinity;
      const cost = Math.min(arrivalCost, previousCost + gapCost);
      if (cost <= maxCost) nextCosts.set(position, cost);
      arrivalCost = Math.min(previousCost + computeLetterCost(position), cost + gapCost);
      position += 1;
    } while (arrivalCost <= maxCost && position <= letters.length);
  }
  return nextCosts;
}

/** Continues the ad-lib, or starts one from the best hypothesis if that costs less. */
function advanceAdLib(script: ScriptIndex, { adLib, best }: Alignment): Hypothesis {
  const cost = best.cost + AD_LIB_START_COSTS[getBoundary(script, best.position)];
  return cost < adLib.cost ? { position: best.position, cost } : adLib;
}

function findBest(costByPosition: Map<number, number>, adLib: Hypothesis): Hypothesis {
  let best = adLib;
  costByPosition.forEach((cost, position) => {
    if (cost < best.cost) best = { position, cost };
  });
  return best;
}

/** Holds the position through the first words of a skip or an ad-lib, which resemble errors. */
function confirmPosition(previous: Alignment, best: Hypothesis): number {
  const [earlierBest = previous.best] = previous.recentBests.slice(1 - CONFIRMATION.letterCount);
  const isConfirmed = best.cost - earlierBest.cost <= CONFIRMATION.maxCost;
  return isConfirmed ? best.position : previous.confirmedPosition;
}

function alignLetter(
  script: ScriptIndex,
  previous: Alignment,
  letter: string,
  isWordEnd: boolean,
): Alignment {
  const maxCost = previous.best.cost + BEAM_WIDTH;
  const costByPosition = advanceHypotheses(script, previous, letter, maxCost);
  const adLib = advanceAdLib(script, previous);
  const best = findBest(costByPosition, adLib);
  const alignment = {
    costByPosition,
    adLib,
    best,
    confirmedPosition: confirmPosition(previous, best),
    recentLetters: (previous.recentLetters + letter).slice(-RECENT_LETTER_COUNT),
    recentBests: previous.recentBests.concat(previous.best).slice(-RECENT_LETTER_COUNT),
  };
  // These are added after `best` is chosen, so the next letter has to support them.
  const resumption = { position: adLib.position, cost: adLib.cost + AD_LIB_END_COST };
  const jumps = findJumps(script, alignment, NEARBY_SEARCH);
  // This is the only step whose time grows with the script, so it runs once a word.
  if (isWordEnd) jumps.push(...findJumps(script, alignment, WHOLE_SCRIPT_SEARCH));
  for (const { position, cost } of [resumption, ...jumps]) {
    if (cost < (costByPosition.get(position) ?? maxCost)) costByPosition.set(position, cost);
  }
  return alignment;
}

/** Returns the state of the Viterbi beam search after the letters of one more spoken word. */
export function alignLetters(script: ScriptIndex, previous: Alignment, letters: string): Alignment {
  let alignment = previous;
  for (let index = 0; index < letters.length; index++) {
    alignment = alignLetter(script, alignment, letters.charAt(index), index === letters.length - 1);
  }
  return alignment;
}
