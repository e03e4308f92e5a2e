import { formatCount } from './format-count';

/** Longer times are given in hours. */
const MAX_MINUTE_COUNT = 999;

/** Returns a short text such as `214 min`. It rounds down, so it never overestimates. */
export function formatRemainingTime(remainingSec: number): string {
  const minuteCount = Math.floor(remainingSec / 60);
  if (minuteCount > MAX_MINUTE_COUNT) return `${Math.floor(minuteCount / 60)} h`;
  return minuteCount === 0 && remainingSec > 0 ? '<1 min' : `${minuteCount} min`;
}

/** Returns a phrase such as `1 minute left`. */
export function describeRemainingTime(remainingSec: number): string {
  const minuteCount = Math.floor(remainingSec / 60);
  if (minuteCount > MAX_MINUTE_COUNT) {
    return `${formatCount(Math.floor(minuteCount / 60), 'hour', 'hours')} left`;
  }
  if (minuteCount === 0 && remainingSec > 0) return 'Less than a minute left';
  return `${formatCount(minuteCount, 'minute', 'minutes')} left`;
}
