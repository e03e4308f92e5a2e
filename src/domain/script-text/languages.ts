export interface WritingSystem {
  pattern: RegExp;
  /** ISO 639 codes. The first applies when the user has none of them. */
  languages: [string, ...string[]];
}

export const HAN: WritingSystem = { pattern: /\p{Script=Han}/u, languages: ['zh', 'yue'] };
export const KANA: WritingSystem = {
  pattern: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  languages: ['ja'],
};

/** A language that is not listed here is taken to use the Latin alphabet. */
export const NON_LATIN_WRITING_SYSTEMS: WritingSystem[] = [
  HAN,
  KANA,
  { pattern: /\p{Script=Hangul}/u, languages: ['ko'] },
  { pattern: /\p{Script=Cyrillic}/u, languages: ['ru', 'uk', 'bg', 'sr', 'mk', 'be', 'kk', 'mn'] },
  { pattern: /\p{Script=Arabic}/u, languages: ['ar', 'fa', 'ur'] },
  { pattern: /\p{Script=Hebrew}/u, languages: ['he'] },
  { pattern: /\p{Script=Greek}/u, languages: ['el'] },
  { pattern: /\p{Script=Devanagari}/u, languages: ['hi', 'mr', 'ne'] },
  { pattern: /\p{Script=Bengali}/u, languages: ['bn'] },
  { pattern: /\p{Script=Gujarati}/u, languages: ['gu'] },
  { pattern: /\p{Script=Gurmukhi}/u, languages: ['pa'] },
  { pattern: /\p{Script=Tamil}/u, languages: ['ta'] },
  { pattern: /\p{Script=Telugu}/u, languages: ['te'] },
  { pattern: /\p{Script=Kannada}/u, languages: ['kn'] },
  { pattern: /\p{Script=Malayalam}/u, languages: ['ml'] },
  { pattern: /\p{Script=Sinhala}/u, languages: ['si'] },
  { pattern: /\p{Script=Thai}/u, languages: ['th'] },
  { pattern: /\p{Script=Lao}/u, languages: ['lo'] },
  { pattern: /\p{Script=Khmer}/u, languages: ['km'] },
  { pattern: /\p{Script=Myanmar}/u, languages: ['my'] },
  { pattern: /\p{Script=Georgian}/u, languages: ['ka'] },
  { pattern: /\p{Script=Armenian}/u, languages: ['hy'] },
  { pattern: /\p{Script=Ethiopic}/u, languages: ['am'] },
];

/** Frequent words that distinguish the most used languages of the Latin alphabet. */
export const STOP_WORDS: Record<string, string[]> = {
  en: 'the and you that it this with your are have what my'.split(' '),
  es: 'el los las y es con por una pero muy lo hoy'.split(' '),
  fr: 'le les et est une vous pour dans avec pas des qui'.split(' '),
  de: 'der die das und ist ich nicht ein eine mit zu wir'.split(' '),
  it: 'il che è per non della sono questo gli anche più oggi'.split(' '),
  pt: 'não uma um com você é os em mais isso eu hoje'.split(' '),
  nl: 'het een van ik niet dat voor zijn ook maar met naar'.split(' '),
};
