/** The functions in this file require items in increasing `tMs`. */
interface TimedItem {
  tMs: number;
}

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the index of the first item at or after `tMs`, or `items.length` if there is none. */
export function findTimeIndex(items: readonly TimedItem[], tMs: number): number {
  'worklet';
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle]?.tMs ?? Infinity) < tMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceTimeRange<Item extends TimedItem>(
  items: readonly Item[],
  range: TimeRange,
): Item[] {
  return items.slice(findTimeIndex(items, range.startMs), findTimeIndex(items, range.endMs));
}

export function findFirstInRange<Item extends TimedItem>(
  items: readonly Item[],
  range: TimeRange,
): Item | null {
  const item = items[findTimeIndex(items, range.startMs)];
  return item && item.tMs < range.endMs ? item : null;
}
