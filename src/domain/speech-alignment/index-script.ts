import { findWords } from '@/domain/script-text/words';

import { extractLetters } from './letters';
import { splitSentences } from './split-sentences';

export type Boundary = 'sentence' | 'word' | 'none';

/** A position is the number of `letters` that have been spoken, from 0 to `letters.length`. */
export interface ScriptIndex {
  letters: string;
  /** By position: the UTF-16 offset in the script of the nearest word end. */
  charOffsets: number[];
  /** By position. */
  boundaries: Boundary[];
}

function appendWord(scriptIndex: ScriptIndex, letterCount: number, wordEnd: number): void {
  const { charOffsets, boundaries } = scriptIndex;
  const previousWordEnd = charOffsets.at(-1) ?? 0;
  for (let spokenCount = 1; spokenCount <= letterCount; spokenCount++) {
    charOffsets.push(spokenCount > letterCount / 2 ? wordEnd : previousWordEnd);
    boundaries.push(spokenCount === letterCount ? 'word' : 'none');
  }
}

/** Yields after each sentence. */
export function* indexScript(script: string, locale: string): Generator<void, ScriptIndex> {
  const scriptIndex: ScriptIndex = { letters: '', charOffsets: [0], boundaries: ['sentence'] };
  for (const range of splitSentences(script)) {
    const sentence = script.slice(range.start, range.end);
    const words = findWords(sentence);
    // One call for all words, one a line, is faster than a call for each.
    const wordLines = words.map(({ start, end }) => sentence.slice(start, end)).join('\n');
    const lettersByWord = extractLetters(wordLines, locale).split('\n');
    words.forEach(({ end }, wordIndex) => {
      appendWord(scriptIndex, lettersByWord[wordIndex]?.length ?? 0, range.start + end);
    });
    scriptIndex.letters += lettersByWord.join('');
    scriptIndex.boundaries[scriptIndex.letters.length] = 'sentence';
    yield;
  }
  return scriptIndex;
}

export function getBoundary({ boundaries }: ScriptIndex, position: number): Boundary {
  return boundaries[position] ?? 'none';
}

/** Returns the position after the last word that ends at or before `charOffset`. */
export function findPosition({ charOffsets, boundaries }: ScriptIndex, charOffset: number): number {
  let position = charOffsets.findIndex((wordEnd) => wordEnd > charOffset);
  if (position < 0) return charOffsets.length - 1;
  do position -= 1;
  while (boundaries[position] === 'none');
  return Math.max(position, 0);
}
