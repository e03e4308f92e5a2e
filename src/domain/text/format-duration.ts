function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a running time as `00:12`, or as `1:02:03` from one hour. Seconds are truncated. */
export function formatTimecode(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a length as `0:42`, `12:05` or `1:02:03`, to the nearest second. */
export function formatDuration(durationMs: number): string {
  return formatTimecode(Math.round(durationMs / 1000) * 1000).replace(/^0/, '');
}
