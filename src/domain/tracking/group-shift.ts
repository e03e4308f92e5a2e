import type { Track } from './track';

/**
 * The change of mean edges, from earlier to later tracks and in frame heights, that people have in
 * common. A tilt of the camera or a group that moves as one says nothing about who is who.
 */
export interface GroupShift {
  top: number;
  bottom: number;
}

export const NO_GROUP_SHIFT: GroupShift = { top: 0, bottom: 0 };

/** With fewer links, one person's movement changes the median. */
const MIN_LINK_COUNT = 3;

/** Each of `links` holds two tracks of one person, in either order. */
export function measureGroupShift(links: ReadonlyMap<Track, Track>): GroupShift {
  if (links.size < MIN_LINK_COUNT) return NO_GROUP_SHIFT;
  const topShifts: number[] = [];
  const bottomShifts: number[] = [];
  for (const [first, second] of links) {
    const direction = Math.sign(second.observation.tMs - first.observation.tMs);
    topShifts.push(direction * (second.meanTop - first.meanTop));
    bottomShifts.push(direction * (second.meanBottom - first.meanBottom));
  }
  return { top: computeMedian(topShifts), bottom: computeMedian(bottomShifts) };
}

function computeMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (values.length - 1) / 2;
  return ((sortedValues[Math.floor(middle)] ?? 0) + (sortedValues[Math.ceil(middle)] ?? 0)) / 2;
}
