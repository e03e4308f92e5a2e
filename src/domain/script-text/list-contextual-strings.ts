import { getWordText, type ParsedScript } from './parse-script';

/** The limit of `RecognitionOptions.contextualStrings`. */
const MAX_STRING_COUNT = 100;
const MIN_NAME_LENGTH = 3;
const MIN_LONG_WORD_LENGTH = 8;
const MAX_WORD_LENGTH = 40;
const SENTENCE_END = /(?:^|\n|[.!?:]["”]? )$/;

/** Returns the words that a recognizer most likely misses: names first, then the longest words. */
export function listContextualStrings(script: ParsedScript): string[] {
  const names = new Set<string>();
  const longWords = new Set<string>();
  for (const word of script.words) {
    const wordText = getWordText(script, word);
    if (wordText.length < MIN_NAME_LENGTH || wordText.length > MAX_WORD_LENGTH) continue;

    const precedingText = script.text.slice(Math.max(word.start - 3, 0), word.start);
    // The capital that starts a sentence does not indicate a name.
    const letters = SENTENCE_END.test(precedingText) ? wordText.slice(1) : wordText;
    if (letters !== letters.toLowerCase()) names.add(wordText);
    else if (wordText.length >= MIN_LONG_WORD_LENGTH) longWords.add(wordText);
  }
  const longestWords = [...longWords].sort((first, second) => second.length - first.length);
  return [...new Set([...names, ...longestWords])].slice(0, MAX_STRING_COUNT);
}
