import { convertToWordPosition, type PaceTimeline } from '@/domain/script-text/pace-timeline';
import type { TextBlock } from '@/domain/script-text/split-blocks';

/** In line heights. */
const PARAGRAPH_GAP = 0.4;

export interface BlockMeasurement {
  height?: number;
  /** In UTF-16 code units. */
  lineLengths?: number[];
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

/** Without line lengths that fit the height, the lines are taken as equal and the last as half. */
function getLineLengths(block: TextBlock, lineCount: number, measuredLengths?: number[]): number[] {
  if (measuredLengths?.length === lineCount) return measuredLengths;
  return new Array<number>(lineCount).fill((block.end - block.start) / (lineCount - 0.5));
}

/** Stacks the measured `blocks`. Nothing depends on the height of the text outside them. */
export function computeTextLayout(
  blocks: readonly TextBlock[],
  measurementByBlockStart: ReadonlyMap<number, BlockMeasurement>,
  timeline: PaceTimeline,
  lineHeight: number,
): TextLayout {
  const points: { charOffset: number; y: number }[] = [];
  const yByBlockStart = new Map<number, number>();
  let endPoint = null;
  let y = 0;
  for (const block of blocks) {
    const { height, lineLengths } = measurementByBlockStart.get(block.start) ?? {};
    if (!height) continue;
    const lineCount = Math.max(Math.round(height / lineHeight), 1);
    yByBlockStart.set(block.start, y);
    let charOffset = block.start;
    for (const lineLength of getLineLengths(block, lineCount, lineLengths)) {
      points.push({ charOffset, y });
      charOffset += lineLength;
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
