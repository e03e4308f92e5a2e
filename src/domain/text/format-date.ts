export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Returns `Today`, `Yesterday` or the date, with its year when that differs from `nowMs`. */
export function formatDay(timeMs: number, nowMs: number): string {
  const todayStartMs = getDayStartMs(nowMs);
  const dayStartMs = getDayStartMs(timeMs);
  if (dayStartMs === todayStartMs) return 'Today';
  if (dayStartMs === getDayStartMs(todayStartMs - 1)) return 'Yesterday';

  const date = new Date(timeMs);
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

export function formatTimeOfDay(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
