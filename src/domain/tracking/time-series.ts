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

/** Returns the items that are both within `radiusMs` of `tMs` and inside `bounds`. */
export function sliceAroundTime<Item extends TimedItem>(
  items: readonly Item[],
  tMs: number,
  radiusMs: number,
  bounds: TimeRange,
): Item[] {
  const range = { startMs: tMs - radiusMs, endMs: tMs + radiusMs };
  return sliceTimeRange(items, intersectRanges(range, bounds));
}

/** The result is empty, with `startMs` at or after `endMs`, when the ranges do not overlap. */
export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange {
  return {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
}

/** Returns the one of consecutive `ranges` that contains `tMs`, or else the nearest. */
export function findRangeAt<Range extends TimeRange>(
  ranges: readonly Range[],
  tMs: number,
): Range | null {
  return ranges.find((range) => tMs < range.endMs) ?? ranges.at(-1) ?? null;
}
