import type { TargetSelection } from './target-selection';
import type { TimeRange } from './time-series';

interface SelectionRange extends TimeRange {
  /** Null stands for the automatic choice. */
  selection: TargetSelection | null;
}

/**
 * Returns the ranges in which selections apply, in increasing time. `selections` are in the order
 * in which they were made, and each overrides the earlier ones from its `startMs`.
 */
export function listSelectionRanges(
  selections: readonly TargetSelection[],
  durationMs: number,
): SelectionRange[] {
  const ranges: SelectionRange[] = [];
  let endMs = durationMs;
  for (const selection of [null, ...selections].reverse()) {
    const startMs = Math.max(selection?.startMs ?? 0, 0);
    if (startMs < endMs) {
      ranges.push({ selection, startMs, endMs });
      endMs = startMs;
    }
  }
  return ranges.reverse();
}
