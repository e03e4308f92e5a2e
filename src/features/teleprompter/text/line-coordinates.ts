import type { LineStart } from './text-layout';

/** Interpolates between line starts, and clamps at both ends. Returns 0 when there are none. */
export function convertCoordinate(
  lineStarts: readonly LineStart[],
  value: number,
  inputKey: keyof LineStart,
  outputKey: keyof LineStart,
): number {
  'worklet';
  let previous: LineStart | undefined;
  for (const next of lineStarts) {
    if (next[inputKey] > value) {
      if (!previous) return next[outputKey];
      const fraction = (value - previous[inputKey]) / (next[inputKey] - previous[inputKey]);
      return previous[outputKey] + fraction * (next[outputKey] - previous[outputKey]);
    }
    previous = next;
  }
  return previous?.[outputKey] ?? 0;
}

/** Returns the line of text whose start is nearest to `wordPosition`. */
export function findNearestLine(
  lineStarts: readonly LineStart[],
  wordPosition: number,
): LineStart | undefined {
  'worklet';
  const lines = lineStarts.slice(0, -1);
  const distances = lines.map((line) => Math.abs(line.wordPosition - wordPosition));
  return lines[distances.indexOf(Math.min(...distances))];
}

/** Returns the start of the line that contains `charOffset`, or `charOffset` outside all lines. */
export function snapToLineStart(lineStarts: readonly LineStart[], charOffset: number): number {
  const nextIndex = lineStarts.findIndex((line) => line.charOffset > charOffset);
  return lineStarts[nextIndex - 1]?.charOffset ?? charOffset;
}
