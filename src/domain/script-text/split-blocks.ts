import { truncateCharacters } from './characters';
import { getParagraphDirection, type TextDirection } from './get-paragraph-direction';
import { findMatchRanges, type TextRange } from './text-range';

/** The unit of layout: a paragraph, or a part of a long one. */
export interface TextBlock extends TextRange {
  /** That of the whole paragraph. */
  direction: TextDirection;
  endsParagraph: boolean;
}

const MAX_BLOCK_CHARACTER_COUNT = 500;

/** In order of preference: the end of a sentence, of a clause and of a word. */
const BREAK_PATTERNS = [/[.!?…؟।]["'”’»)]* |[。！？][」』”）]*/g, /[,;:،] |[，、；]/g, / /g];

function findBlockLength(remainingText: string): number {
  if (remainingText.length <= MAX_BLOCK_CHARACTER_COUNT) return remainingText.length;
  const longestText = truncateCharacters(remainingText, MAX_BLOCK_CHARACTER_COUNT);
  for (const pattern of BREAK_PATTERNS) {
    const lastBreak = findMatchRanges(longestText, pattern).at(-1);
    if (lastBreak) return lastBreak.end;
  }
  return longestText.length;
}

/** Splits `text` into paragraphs, and a long paragraph into parts that are cheap to lay out. */
export function splitBlocks(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const paragraph of findMatchRanges(text, /[^\n]+/g)) {
    const direction = getParagraphDirection(text.slice(paragraph.start, paragraph.end));
    let { start } = paragraph;
    while (start < paragraph.end) {
      const end = start + findBlockLength(text.slice(start, paragraph.end));
      blocks.push({ start, end, direction, endsParagraph: end === paragraph.end });
      start = end;
    }
  }
  return blocks;
}
