import { clampNumber } from '@/domain/clamp-number';
import { convertToWordPosition } from '@/domain/script-text/pace-timeline';
import type { ParsedScript } from '@/domain/script-text/parse-script';
import type { TextBlock } from '@/domain/script-text/split-blocks';
import { findRangeIndex } from '@/domain/script-text/text-range';
import type { Word } from '@/domain/script-text/words';

/** In line heights. */
const PARAGRAPH_GAP = 0.4;

/** The two values arrive in separate layout events, so either can be missing or outdated. */
export interface BlockMeasurement {
  height?: number;
  /** The offset in the script at which each line starts. */
  lineOffsets?: number[];
}

/** The start of one line of text, in the three coordinates that scrolling converts between. */
export interface LineStart {
  charOffset: number;
  wordPosition: number;
  /** In points from the first measured block, so only differences are meaningful. */
  y: number;
}

export interface TextLayout {
  /** Ends with an entry for the end of the last line. */
  lineStarts: LineStart[];
  /** A block that is not yet measured has no entry. */
  yByBlockStart: Map<number, number>;
}

/** Takes the lines as equally long and the last as half full, and starts each at a word. */
function estimateLineOffsets(block: TextBlock, lineCount: number, words: Word[]): number[] {
  const lineLength = (block.end - block.start) / (lineCount - 0.5);
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const charOffset = block.start + lineIndex * lineLength;
    const wordStart = words[findRangeIndex(words, charOffset)]?.start ?? charOffset;
    return clampNumber(wordStart, charOffset - lineLength / 2, charOffset);
  });
}

/** Stacks the measured `blocks`. Nothing depends on the height of the text outside them. */
export function computeTextLayout(
  { words, timeline }: ParsedScript,
  blocks: readonly TextBlock[],
  measurementByBlockStart: ReadonlyMap<number, BlockMeasurement>,
  lineHeight: number,
): TextLayout {
  const points: { charOffset: number; y: number }[] = [];
  const yByBlockStart = new Map<number, number>();
  let endPoint = null;
  let y = 0;
  for (const block of blocks) {
    const { height, lineOffsets } = measurementByBlockStart.get(block.start) ?? {};
    if (!height) continue;
    const lineCount = Math.max(Math.round(height / lineHeight), 1);
    yByBlockStart.set(block.start, y);
    const charOffsets =
      lineOffsets?.length === lineCount
        ? lineOffsets
        : estimateLineOffsets(block, lineCount, words);
    for (const charOffset of charOffsets) {
      points.push({ charOffset, y });
      y += height / lineCount;
    }
    endPoint = { charOffset: block.end, y };
    if (block.endsParagraph) y += PARAGRAPH_GAP * lineHeight;
  }
  if (endPoint) points.push(endPoint);

  const lineStarts = points.map((point) => ({
    ...point,
    wordPosition: convertToWordPosition(timeline, point.charOffset),
  }));
  return { lineStarts, yByBlockStart };
}
