/** Returns the local Gregorian date as `YYYY-MM-DD`, whatever the user's calendar and digits. */
export function formatLocalDate(timeMs: number): string {
  const date = new Date(timeMs);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}
