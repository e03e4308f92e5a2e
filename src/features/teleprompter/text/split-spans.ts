import { findRangeIndex, type TextRange } from '@/domain/script-text/text-range';

export type SpanKind = 'read' | 'current' | 'upcoming' | 'cue';

interface Span extends TextRange {
  kind: SpanKind;
}

/** Divides `block` into runs of one color. `currentWord` may lie outside the block. */
export function splitSpans(
  block: TextRange,
  cues: readonly TextRange[],
  currentWord: TextRange,
): Span[] {
  const spans: Span[] = [];
  function extendTo(charOffset: number, kind: SpanKind): void {
    const start = spans.at(-1)?.end ?? block.start;
    const end = Math.min(charOffset, block.end);
    if (end > start) spans.push({ start, end, kind });
  }

  const nearbyCues = cues.slice(
    findRangeIndex(cues, block.start),
    findRangeIndex(cues, block.end) + 1,
  );
  const markedSpans: Span[] = [
    { ...currentWord, kind: 'current' },
    ...nearbyCues.map((cue): Span => ({ ...cue, kind: 'cue' })),
  ];
  for (const { start, end, kind } of markedSpans.sort(
    (first, second) => first.start - second.start,
  )) {
    extendTo(start, start <= currentWord.start ? 'read' : 'upcoming');
    extendTo(end, kind);
  }
  extendTo(block.end, 'upcoming');
  return spans;
}
