const BASE = String.raw`\p{Regional_Indicator}{2}|[^]`;
/** Combining marks, variation selectors, skin tones and the tags of a regional flag. */
const EXTENDER = String.raw`[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]`;
const JOINER = String.raw`\u200D\p{Extended_Pictographic}?|\u200C`;

/** One user-perceived character. Hermes has no `Intl.Segmenter`. */
const CHARACTER = new RegExp(`(?:${BASE})(?:${EXTENDER}|${JOINER})*`, 'gu');

export function countCharacters(text: string): number {
  return text.replace(CHARACTER, '_').length;
}

/** Returns the first `maxCount` user-perceived characters of `text`. */
export function truncateCharacters(text: string, maxCount: number): string {
  let count = 0;
  for (const { index } of text.matchAll(CHARACTER)) {
    if (count >= maxCount) return text.slice(0, index);
    count += 1;
  }
  return text;
}
