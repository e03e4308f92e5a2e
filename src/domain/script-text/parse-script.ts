import { normalizeDisplayText } from './normalize-text';
import { buildPaceTimeline, type PaceTimeline } from './pace-timeline';
import { splitBlocks, type TextBlock } from './split-blocks';
import type { TextRange } from './text-range';
import { findCues, findWords, type Word } from './words';

/** A script as the teleprompter shows and follows it. Every offset refers to `text`. */
export interface ParsedScript {
  text: string;
  blocks: TextBlock[];
  words: Word[];
  cues: TextRange[];
  timeline: PaceTimeline;
}

export function parseScript(body: string): ParsedScript {
  const text = normalizeDisplayText(body);
  const blocks = splitBlocks(text);
  const words = findWords(text);
  return { text, blocks, words, cues: findCues(text), timeline: buildPaceTimeline(blocks, words) };
}

const WORD_WITHOUT_PUNCTUATION = /[\p{L}\p{N}](?:.*[\p{L}\p{N}\p{M}])?/u;

/** Returns the text of `word` without the punctuation around it. */
export function getWordText({ text }: ParsedScript, word: Word): string {
  return WORD_WITHOUT_PUNCTUATION.exec(text.slice(word.start, word.end))?.[0] ?? '';
}
