/** A grid of mean colors; see `Detection.appearance`. */
export type Appearance = number[];

const CELL_COUNT = 8;
const APPEARANCE_LENGTH = 3 * CELL_COUNT;
/** Light and background change the brightness of a cell more than its color. */
const BRIGHTNESS_WEIGHT = 0.5;

export function readAppearance(values: number[] | null | undefined): Appearance | null {
  return values?.length === APPEARANCE_LENGTH && values.every(Number.isFinite) ? values : null;
}

/** Returns the mean difference of a cell in sRGB levels, or null when either side is unknown. */
export function computeAppearanceDistance(
  first: Appearance | null,
  second: Appearance | null,
): number | null {
  if (!first || !second) return null;
  let total = 0;
  for (let index = 0; index < APPEARANCE_LENGTH; index += 3) {
    const red = (first[index] ?? 0) - (second[index] ?? 0);
    const green = (first[index + 1] ?? 0) - (second[index + 1] ?? 0);
    const blue = (first[index + 2] ?? 0) - (second[index + 2] ?? 0);
    const brightnessDifference = Math.abs(red + green + blue) / 3;
    const colorDifference = (Math.abs(red - green) + Math.abs(blue - green)) / 2;
    total += BRIGHTNESS_WEIGHT * brightnessDifference + colorDifference;
  }
  return total / CELL_COUNT;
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
