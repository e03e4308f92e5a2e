import { truncateCharacters } from './characters';
import { normalizeDisplayText } from './normalize-text';
import { MAX_CHARACTER_COUNTS } from './script';

const FIRST_LINE = /[^\s\uFFFC].*/;

/** Returns the first line of `body` that has text, cut after a whole word to the title limit. */
export function deriveTitle(body: string): string {
  const firstLine = normalizeDisplayText(FIRST_LINE.exec(body)?.[0] ?? '');
  const title = truncateCharacters(firstLine, MAX_CHARACTER_COUNTS.title);
  if (title === firstLine) return title;
  const wordEnd = firstLine.lastIndexOf(' ', title.length);
  return wordEnd > title.length / 2 ? title.slice(0, wordEnd) : title;
}
