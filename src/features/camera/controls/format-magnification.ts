/** Formats a magnification in at most three characters, as cameras do: `.5`, `1`, `2.4`, `13`. */
export function formatMagnification(magnification: number): string {
  const rounded = Number(magnification.toFixed(magnification < 10 ? 1 : 0));
  return String(rounded).replace(/^0/, '');
}
