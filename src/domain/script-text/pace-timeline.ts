import { findRangeIndex, type TextRange } from './text-range';
import { computeReadTimeMs, countWords, type Word } from './words';

/**
 * Pairs ranges of the text with ranges of word position: the count of words read so far, which a
 * fixed pace increases at a constant rate. Both lists are contiguous and have no empty range.
 */
export interface PaceTimeline {
  charRanges: TextRange[];
  wordRanges: { start: number; end: number }[];
}

/**
 * Each block takes the time of its own words and scrolls evenly. A block with no words, such as a
 * cue, shares the time of its neighbor, so the text never jumps.
 */
export function buildPaceTimeline(
  blocks: readonly TextRange[],
  words: readonly Word[],
): PaceTimeline {
  const textLength = blocks.at(-1)?.end ?? 0;
  if (words.length === 0) {
    return { charRanges: [{ start: 0, end: textLength }], wordRanges: [{ start: 0, end: 1 }] };
  }

  const timeline: PaceTimeline = { charRanges: [], wordRanges: [] };
  let startIndex = 0;
  for (const block of blocks) {
    const endIndex = findRangeIndex(words, block.end);
    if (endIndex === startIndex) continue;
    const wordStart = timeline.wordRanges.at(-1)?.end ?? 0;
    const wordCount = countWords(words.slice(startIndex, endIndex));
    timeline.wordRanges.push({ start: wordStart, end: wordStart + wordCount });
    timeline.charRanges.push({
      start: timeline.charRanges.at(-1)?.end ?? 0,
      end: endIndex === words.length ? textLength : block.end,
    });
    startIndex = endIndex;
  }
  return timeline;
}

function mapBetweenRanges(value: number, inputs: TextRange[], outputs: TextRange[]): number {
  const index = findRangeIndex(inputs, value);
  const input = inputs[index];
  const output = outputs[index];
  if (!input || !output) return outputs.at(-1)?.end ?? 0;
  const fraction = (value - input.start) / (input.end - input.start);
  return output.start + fraction * (output.end - output.start);
}

export function convertToWordPosition(timeline: PaceTimeline, charOffset: number): number {
  return mapBetweenRanges(charOffset, timeline.charRanges, timeline.wordRanges);
}

/** The result is fractional. */
export function convertToCharOffset(timeline: PaceTimeline, wordPosition: number): number {
  return mapBetweenRanges(wordPosition, timeline.wordRanges, timeline.charRanges);
}

export function getEndWordPosition(timeline: PaceTimeline): number {
  return timeline.wordRanges.at(-1)?.end ?? 0;
}

export function computeRemainingTimeMs(
  timeline: PaceTimeline,
  charOffset: number,
  speedWpm: number,
): number {
  const wordCount = getEndWordPosition(timeline) - convertToWordPosition(timeline, charOffset);
  return computeReadTimeMs(wordCount, speedWpm);
}
