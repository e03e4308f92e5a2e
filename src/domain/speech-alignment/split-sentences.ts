import { findRangeIndex, type TextRange } from '@/domain/script-text/text-range';
import { findCues } from '@/domain/script-text/words';

/** Thai and Lao (U+0E00 to U+0EFF) end a sentence with a space. */
const SENTENCE_END = /[.!?…:;؟۔।]["'”’»)]*\s|[。！？\n]|[\u0E00-\u0EFF] /g;

/** Yields consecutive ranges that cover `text`. A cue is never divided. */
export function* splitSentences(text: string): Generator<TextRange> {
  const cues = findCues(text);
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const isInsideCue = (cues[findRangeIndex(cues, end)]?.start ?? Infinity) < end;
    if (isInsideCue) continue;
    yield { start, end };
    start = end;
  }
  if (start < text.length) yield { start, end: text.length };
}
