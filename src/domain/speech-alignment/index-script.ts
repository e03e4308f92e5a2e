import { findMatchRanges, findRangeIndex } from '@/domain/script-text/text-range';
import { findWords } from '@/domain/script-text/words';

import { extractLetters } from './letters';

/** A position is the number of `letters` that have been spoken, from 0 to `letters.length`. */
export interface ScriptIndex {
  letters: string;
  /** By position: the UTF-16 offset in the script of the nearest word end. */
  charOffsets: Int32Array;
  /** By position: 1 between two words. */
  wordBoundaries: Uint8Array;
  /** By position: 1 between two sentences. */
  sentenceBoundaries: Uint8Array;
}

export type Boundary = 'sentence' | 'word' | 'none';

/** Thai and Lao (U+0E00 to U+0EFF) end a sentence with a space. */
const SENTENCE_END = /[.!?…:;؟۔।]["'”’»)]*\s|[。！？\n]|[\u0E00-\u0EFF] /g;

export function indexScript(script: string, locale: string): ScriptIndex {
  const words = findWords(script);
  // One call for all words, one a line, is several times faster than a call for each.
  const wordLines = words.map(({ start, end }) => script.slice(start, end)).join('\n');
  const lettersByWord = extractLetters(wordLines, locale).split('\n');
  const letters = lettersByWord.join('');
  const sentenceStartIndexes = new Set(
    findMatchRanges(script, SENTENCE_END).map(({ end }) => findRangeIndex(words, end)),
  );

  const charOffsets = new Int32Array(letters.length + 1);
  const wordBoundaries = new Uint8Array(letters.length + 1);
  const sentenceBoundaries = new Uint8Array(letters.length + 1);
  let position = 0;
  let previousEnd = 0;
  words.forEach(({ end }, wordIndex) => {
    const letterCount = lettersByWord[wordIndex]?.length ?? 0;
    wordBoundaries[position] = 1;
    if (sentenceStartIndexes.has(wordIndex)) sentenceBoundaries[position] = 1;
    for (let spokenCount = 1; spokenCount <= letterCount; spokenCount++) {
      charOffsets[position + spokenCount] = 2 * spokenCount > letterCount ? end : previousEnd;
    }
    position += letterCount;
    previousEnd = end;
  });
  sentenceBoundaries[0] = 1;
  sentenceBoundaries[letters.length] = 1;
  return { letters, charOffsets, wordBoundaries, sentenceBoundaries };
}

export function getBoundary(script: ScriptIndex, position: number): Boundary {
  if (script.sentenceBoundaries[position]) return 'sentence';
  return script.wordBoundaries[position] ? 'word' : 'none';
}

/** Returns the position after the last word that ends at or before `charOffset`. */
export function findPosition(script: ScriptIndex, charOffset: number): number {
  const laterPosition = script.charOffsets.findIndex((wordEnd) => wordEnd > charOffset);
  if (laterPosition < 0) return script.letters.length;
  return script.wordBoundaries.lastIndexOf(1, Math.max(laterPosition - 1, 0));
}
