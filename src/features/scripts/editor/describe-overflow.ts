import { countCharacters, truncateCharacters } from '@/domain/script-text/characters';
import { formatCount } from '@/domain/text/format-count';

const EXCERPT_CHARACTER_COUNT = 24;

/** Tells the user how much text exceeded `maxCount` characters, and where that text starts. */
export function describeOverflow(overflowText: string, maxCount: number): string {
  const limit = formatCount(maxCount, 'character', 'characters');
  const opening = truncateCharacters(overflowText, EXCERPT_CHARACTER_COUNT);
  const excerpt = opening.replace(/\s+/g, ' ').trim();
  if (opening === overflowText && excerpt !== '') {
    return `The limit is ${limit}. “${excerpt}” didn’t fit.`;
  }
  const amount = formatCount(countCharacters(overflowText), 'more', 'more');
  const start = excerpt === '' ? '.' : `, from “${excerpt}…”`;
  return `The limit is ${limit}. ${amount} didn’t fit${start}`;
}
