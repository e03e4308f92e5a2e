/** A grid of mean colors; see `Detection.appearance`. */
export type Appearance = number[];

const APPEARANCE_LENGTH = 24;

export function readAppearance(values: number[] | null | undefined): Appearance | null {
  return values?.length === APPEARANCE_LENGTH && values.every(Number.isFinite) ? values : null;
}

/** Returns the mean absolute difference in sRGB levels, or null when either side is unknown. */
export function computeAppearanceDistance(
  first: Appearance | null,
  second: Appearance | null,
): number | null {
  if (!first || !second) return null;
  let total = 0;
  for (let index = 0; index < APPEARANCE_LENGTH; index++) {
    total += Math.abs((first[index] ?? 0) - (second[index] ?? 0));
  }
  return total / APPEARANCE_LENGTH;
}

/** Moves `mean` towards `sample` by `weight`, from 0 to 1. */
export function blendAppearance(
  mean: Appearance | null,
  sample: Appearance | null,
  weight: number,
): Appearance | null {
  if (!mean || !sample) return mean ?? sample;
  return mean.map((value, index) => value + weight * ((sample[index] ?? value) - value));
}
