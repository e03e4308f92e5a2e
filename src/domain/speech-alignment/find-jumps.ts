import type { Alignment, Hypothesis } from './alignment';
import { computeJumpCost, FIRST_MATCH_COST, RUN_MATCH_COST } from './costs';
import { getBoundary, type ScriptIndex } from './index-script';
import { getLetterWeight } from './letters';

/** A seed is the end of the speech, searched for verbatim. Both values are in letters. */
interface SeedSearch {
  seedWeight: number;
  radius: number;
}

/** A short seed survives errors but occurs everywhere, so it serves only the adjacent paragraphs. */
export const NEARBY_SEARCH: SeedSearch = { seedWeight: 4, radius: 500 };
export const WHOLE_SCRIPT_SEARCH: SeedSearch = { seedWeight: 8, radius: Infinity };
/** In each direction. Bounds the work in a script that repeats itself. */
const MAX_OCCURRENCE_COUNT = 4;

/** Returns the shortest suffix of `letters` that weighs `minWeight`, or null if none does. */
function getSeed(letters: string, minWeight: number): string | null {
  let weight = 0;
  for (let index = letters.length - 1; index >= 0; index--) {
    weight += getLetterWeight(letters.charCodeAt(index));
    if (weight >= minWeight) return letters.slice(index);
  }
  return null;
}

/** Returns the end positions of the occurrences of `seed` that are nearest to `position`. */
function findSeedEnds(letters: string, seed: string, position: number, radius: number): number[] {
  const start = Math.max(position - radius, 0);
  const excerpt = letters.slice(start, position + radius);
  const seedEnds: number[] = [];
  let index = excerpt.indexOf(seed, position - start);
  for (let count = 0; index >= 0 && count < MAX_OCCURRENCE_COUNT; count++) {
    seedEnds.push(start + index + seed.length);
    index = excerpt.indexOf(seed, index + 1);
  }
  index = excerpt.lastIndexOf(seed, position - start);
  for (let count = 0; index >= 0 && count < MAX_OCCURRENCE_COUNT; count++) {
    seedEnds.push(start + index + seed.length);
    index = index === 0 ? -1 : excerpt.lastIndexOf(seed, index - 1);
  }
  return seedEnds;
}

/** Extends the match that ends at `seedEnd` backwards, and jumps to its cheapest letter. */
function computeSeedCost(script: ScriptIndex, alignment: Alignment, seedEnd: number): number {
  const { recentLetters, recentBests } = alignment;
  let minCost = Infinity;
  let runCost = 0;
  for (let length = 1; length <= recentLetters.length; length++) {
    const destination = seedEnd - length;
    const origin = recentBests[recentBests.length - length];
    const code = recentLetters.charCodeAt(recentLetters.length - length);
    if (!origin || code !== script.letters.charCodeAt(destination)) break;
    const weight = getLetterWeight(code);
    const distance = Math.abs(destination - origin.position) * weight;
    const jumpCost = computeJumpCost(distance, getBoundary(script, destination));
    minCost = Math.min(minCost, origin.cost + jumpCost + FIRST_MATCH_COST * weight + runCost);
    runCost += RUN_MATCH_COST * weight;
  }
  return minCost;
}

/** Returns the skips and retakes that would explain the last letters of speech. */
export function findJumps(
  script: ScriptIndex,
  alignment: Alignment,
  { seedWeight, radius }: SeedSearch,
): Hypothesis[] {
  const { position } = alignment.best;
  const seed = getSeed(alignment.recentLetters, seedWeight);
  // Speech that matches the current position needs no other explanation.
  if (seed === null || script.letters.endsWith(seed, position)) return [];
  return findSeedEnds(script.letters, seed, position, radius).map((seedEnd) => ({
    position: seedEnd,
    cost: computeSeedCost(script, alignment, seedEnd),
  }));
}
