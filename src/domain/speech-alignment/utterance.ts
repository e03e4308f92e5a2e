import { findWords } from '@/domain/script-text/words';

import type { Alignment } from './alignment';

interface AlignedWord {
  text: string;
  /** The UTF-16 offset in the transcript. */
  start: number;
  /** The state after this word. */
  alignment: Alignment;
}

/** The end of one utterance's transcript, with the states from which a revision is aligned again. */
export interface Utterance {
  /** The UTF-16 offset of `tail` in the transcript. Revisions before it are ignored. */
  tailStart: number;
  tail: string;
  alignmentBeforeTail: Alignment;
  tailWords: AlignedWord[];
}

/** About ten seconds of speech. An older word no longer affects the position. */
const TAIL_WORD_COUNT = 24;
/** In UTF-16 units: about three words, which seldom occur twice in a row. */
const ANCHOR_LENGTH = 16;

export function createUtterance(alignment: Alignment): Utterance {
  return { tailStart: 0, tail: '', alignmentBeforeTail: alignment, tailWords: [] };
}

export function getLastAlignment({ tailWords, alignmentBeforeTail }: Utterance): Alignment {
  return tailWords.at(-1)?.alignment ?? alignmentBeforeTail;
}

/** Continues from `alignment`. The words so far are kept, so that they are not aligned again. */
export function resetAlignment(utterance: Utterance, alignment: Alignment): Utterance {
  const tailWords = utterance.tailWords.map((word) => ({ ...word, alignment }));
  return { ...utterance, alignmentBeforeTail: alignment, tailWords };
}

/** A revision before the tail shifts it, so this finds the nearest occurrence of its first words. */
function findTailStart({ tailStart, tail }: Utterance, transcript: string): number {
  if (tailStart === 0) return 0;
  const anchor = tail.slice(0, ANCHOR_LENGTH);
  const [nearestStart = tailStart] = [
    transcript.indexOf(anchor, tailStart),
    transcript.lastIndexOf(anchor, tailStart),
  ]
    .filter((start) => start >= 0 && Math.abs(start - tailStart) < tail.length)
    .sort((first, second) => Math.abs(first - tailStart) - Math.abs(second - tailStart));
  return nearestStart;
}

/** Calls `alignWord` for the words of `transcript` from the first new or revised one. */
export function reviseUtterance(
  utterance: Utterance,
  transcript: string,
  alignWord: (alignment: Alignment, text: string) => Alignment,
): Utterance {
  const previousTailStart = findTailStart(utterance, transcript);
  const revisedTail = transcript.slice(previousTailStart);
  let alignment = utterance.alignmentBeforeTail;
  let isUnchanged = true;
  const words = findWords(revisedTail).map(({ start, end }, index): AlignedWord => {
    const text = revisedTail.slice(start, end);
    const previousWord = utterance.tailWords[index];
    isUnchanged &&= previousWord?.text === text;
    alignment = isUnchanged && previousWord ? previousWord.alignment : alignWord(alignment, text);
    return { text, start: previousTailStart + start, alignment };
  });

  const tailWords = words.slice(-TAIL_WORD_COUNT);
  const tailStart = tailWords[0]?.start ?? previousTailStart;
  return {
    tailStart,
    tail: transcript.slice(tailStart),
    alignmentBeforeTail: words.at(-TAIL_WORD_COUNT - 1)?.alignment ?? utterance.alignmentBeforeTail,
    tailWords,
  };
}
