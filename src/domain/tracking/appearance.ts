import { clampNumber } from '@/domain/clamp-number';

/** A grid of mean colors; see `Detection.appearance`. */
export type Appearance = number[];

const CELL_COUNT = 8;
const APPEARANCE_LENGTH = 3 * CELL_COUNT;
/** Light and background change the brightness of a cell more than its color. */
const BRIGHTNESS_WEIGHT = 0.5;
/** The ratio of sRGB levels that is put down to exposure rather than to clothes: about one stop. */
const MAX_EXPOSURE_RATIO = 1.4;

export function readAppearance(values: number[] | null | undefined): Appearance | null {
  return values?.length === APPEARANCE_LENGTH && values.every(Number.isFinite) ? values : null;
}

/** Returns the mean difference of a cell in sRGB levels, or null when either side is unknown. */
export function computeAppearanceDistance(
  first: Appearance | null,
  second: Appearance | null,
): number | null {
  if (!first || !second) return null;
  const gain = computeExposureGain(first, second);
  let total = 0;
  for (let index = 0; index < APPEARANCE_LENGTH; index += 3) {
    const red = (first[index] ?? 0) / gain - (second[index] ?? 0) * gain;
    const green = (first[index + 1] ?? 0) / gain - (second[index + 1] ?? 0) * gain;
    const blue = (first[index + 2] ?? 0) / gain - (second[index + 2] ?? 0) * gain;
    const brightnessDifference = Math.abs(red + green + blue) / 3;
    const colorDifference = (Math.abs(red - green) + Math.abs(blue - green)) / 2;
    total += BRIGHTNESS_WEIGHT * brightnessDifference + colorDifference;
  }
  return total / CELL_COUNT;
}

/** Dividing `first` and multiplying `second` by the result brings both to one exposure. */
function computeExposureGain(first: Appearance, second: Appearance): number {
  // Green carries most of the brightness. Starting at 1 keeps the ratio finite for a black image.
  let firstTotal = 1;
  let secondTotal = 1;
  for (let index = 1; index < APPEARANCE_LENGTH; index += 3) {
    firstTotal += first[index] ?? 0;
    secondTotal += second[index] ?? 0;
  }
  return Math.sqrt(
    clampNumber(firstTotal / secondTotal, 1 / MAX_EXPOSURE_RATIO, MAX_EXPOSURE_RATIO),
  );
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
