import { spellEnglish } from './spell-english';

const ENGLISH_LOCALE = /^en(?![a-z])/i;
/** Modifier letters (Lm) are omitted too: they include an apostrophe and the Arabic tatweel. */
const NON_LETTERS = /[^\p{Lu}\p{Ll}\p{Lo}\p{N}\n]+/gu;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

const FIRST_HEBREW_CODE = 0x0590;
const FIRST_JAMO_CODE = 0x1100;
const LAST_JAMO_CODE = 0x11ff;
const FIRST_HAN_CODE = 0x3400;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Reduces `text` to the letters on which a script and a transcript can agree: no case, accents,
 * punctuation, emoji or spaces. Korean syllables become their jamo. Line feeds are kept.
 */
export function extractLetters(text: string, locale: string): string {
  const decomposedText = text.normalize('NFKD');
  const spokenText = ENGLISH_LOCALE.test(locale) ? spellEnglish(decomposedText) : decomposedText;
  // Unlike lower case, upper case unifies ß with ss, ς with σ, and ı with i.
  return spokenText.toUpperCase().replace(NON_LETTERS, '').replace(KATAKANA, convertToHiragana);
}

/** Returns how much speech the UTF-16 unit `code` stands for, in Latin letters. */
export function getLetterWeight(code: number): number {
  const isAlphabetic =
    code < FIRST_HEBREW_CODE || (code >= FIRST_JAMO_CODE && code <= LAST_JAMO_CODE);
  if (isAlphabetic) return 1;
  // A kana, or a Hebrew, Arabic, Indic or Thai letter, includes its vowel. Han is a whole syllable.
  return code < FIRST_HAN_CODE ? 1.5 : 2.6;
}
