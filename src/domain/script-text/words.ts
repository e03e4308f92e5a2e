import { findMatchRanges, type TextRange } from './text-range';

/** A spoken word, or one character of a writing system that has no spaces. */
export interface Word extends TextRange {
  /** The time that it takes to say, in words. */
  weight: number;
}

const HAN = String.raw`\p{Script=Han}`;
const KANA = String.raw`\p{Script=Hiragana}\p{Script=Katakana}\u30FC`;
const SOUTHEAST_ASIAN = String.raw`\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}`;

/** At 140 words a minute, Chinese runs at 233 characters a minute and Japanese at about 330. */
const HAN_WEIGHT = 0.6;
const SYLLABIC_WEIGHT = 0.35;

/** A stage direction, such as `[hold up the phone]`, which is shown and not spoken. */
const CUE = /\[[^[\]\n]*\]/g;
const TOKEN = new RegExp(
  [
    CUE.source,
    String.raw`([${HAN}]\p{M}*)`,
    String.raw`([${KANA}${SOUTHEAST_ASIAN}]\p{M}*)`,
    `[^\\s[—…，。、${HAN}${KANA}${SOUTHEAST_ASIAN}]+`,
  ].join('|'),
  'gu',
);
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function findCues(text: string): TextRange[] {
  return findMatchRanges(text, CUE);
}

/** A word includes its adjacent punctuation. Cues, and emoji or dashes on their own, are not words. */
export function findWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const [token, hanCharacter, syllabicCharacter] = match;
    if (token.startsWith('[') || !LETTER_OR_DIGIT.test(token)) continue;
    let weight = 1;
    if (hanCharacter) weight = HAN_WEIGHT;
    else if (syllabicCharacter) weight = SYLLABIC_WEIGHT;
    words.push({ start: match.index, end: match.index + token.length, weight });
  }
  return words;
}

/** The count is fractional for writing systems that have no spaces. */
export function countWords(words: readonly Word[]): number {
  return words.reduce((wordCount, { weight }) => wordCount + weight, 0);
}

export function computeReadTimeMs(wordCount: number, speedWpm: number): number {
  return (wordCount * 60_000) / speedWpm;
}
