import type { Take } from './take';

/** Returns the playing time in whole milliseconds. */
export function getDurationMs({ durationSec }: Pick<Take, 'durationSec'>): number {
  return Math.round(durationSec * 1000);
}
