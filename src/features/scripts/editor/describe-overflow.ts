import { countCharacters, truncateCharacters } from '@/domain/script-text/characters';
import { formatCount } from '@/domain/text/format-count';

const EXCERPT_CHARACTER_COUNT = 24;

/** Tells the user how much text exceeded `maxCount` characters, and where that text starts. */
export function describeOverflow(overflowText: string, maxCount: number): string {
  const limit = formatCount(maxCount, 'character', 'characters');
  const prefix = truncateCharacters(overflowText, EXCERPT_CHARACTER_COUNT);
  const excerpt = prefix.replace(/\s+/g, ' ').trim();
  if (prefix === overflowText && excerpt !== '') {
    return `The limit is ${limit}. “${excerpt}” didn’t fit.`;
  }
  const overflowLabel = formatCount(countCharacters(overflowText), 'more', 'more');
  const locationText = excerpt === '' ? '.' : `, from “${excerpt}…”`;
  return `The limit is ${limit}. ${overflowLabel} didn’t fit${locationText}`;
}
