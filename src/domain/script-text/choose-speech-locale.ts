import { HAN, KANA, NON_LATIN_WRITING_SYSTEMS, STOP_WORDS, type WritingSystem } from './languages';
import { getWordText, type ParsedScript } from './parse-script';

const SAMPLE_WORD_COUNT = 400;
/** Lower than half, because such scripts often contain Latin names and numbers. */
const MIN_NON_LATIN_SHARE = 0.4;
/** Japanese has at least this many kana for each Han character. */
const MIN_KANA_RATIO = 0.2;
const MIN_STOP_WORD_SHARE = 0.1;

function getLanguage(locale: string): string {
  return locale.replace(/-.*/, '');
}

function detectNonLatinWritingSystem(words: string[]): WritingSystem | undefined {
  const countMatches = ({ pattern }: WritingSystem): number =>
    words.filter((word) => pattern.test(word)).length;
  const [mostUsed] = NON_LATIN_WRITING_SYSTEMS.map((system) => ({
    system,
    count: countMatches(system),
  })).sort((first, second) => second.count - first.count);

  if (!mostUsed || mostUsed.count <= words.length * MIN_NON_LATIN_SHARE) return undefined;
  const isJapanese =
    mostUsed.system === HAN && countMatches(KANA) >= mostUsed.count * MIN_KANA_RATIO;
  return isJapanese ? KANA : mostUsed.system;
}

function detectLatinLanguage(words: string[]): string | undefined {
  const [mostLikely] = Object.entries(STOP_WORDS)
    .map(([language, stopWords]) => ({
      language,
      count: words.filter((word) => stopWords.includes(word)).length,
    }))
    .filter(({ count }) => count > words.length * MIN_STOP_WORD_SHARE)
    .sort((first, second) => second.count - first.count);
  return mostLikely?.language;
}

function usesLatinAlphabet(language: string): boolean {
  return !NON_LATIN_WRITING_SYSTEMS.some(({ languages }) => languages.includes(language));
}

/**
 * Returns the BCP 47 tag in which to recognize `script`: the first of `userLocales` that fits its
 * text, or else a language with no region.
 */
export function chooseSpeechLocale(script: ParsedScript, userLocales: readonly string[]): string {
  const words = script.words
    .slice(0, SAMPLE_WORD_COUNT)
    .map((word) => getWordText(script, word).toLowerCase());
  const findUserLocale = (isSuitable: (language: string) => boolean): string | undefined =>
    userLocales.find((locale) => isSuitable(getLanguage(locale)));

  const languages = detectNonLatinWritingSystem(words)?.languages;
  if (languages) return findUserLocale((language) => languages.includes(language)) ?? languages[0];

  const latinLanguage = detectLatinLanguage(words);
  if (latinLanguage === undefined) return findUserLocale(usesLatinAlphabet) ?? 'en';
  return findUserLocale((language) => language === latinLanguage) ?? latinLanguage;
}
