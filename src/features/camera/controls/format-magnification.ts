/** Formats a magnification to one decimal, as cameras do: `.5`, `1`, `2.4`. */
export function formatMagnification(magnification: number): string {
  return String(Math.round(magnification * 10) / 10).replace(/^0/, '');
}
