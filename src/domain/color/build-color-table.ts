import type { LogGamut } from '@capture-engine/contract';

import { encodeRec709 } from './encode-rec709';
import { decodeHlg } from './hlg-curve';
import { decodeLog } from './log-curve';

/** Log in one of its gamuts, or the hybrid log-gamma of an HDR capture. */
export type ColorEncoding = LogGamut | 'hlg';

type Weights = readonly [red: number, green: number, blue: number];
type Matrix = readonly [Weights, Weights, Weights];

const TABLE_DIMENSION = 33;
const CHANNEL_COUNT = 4;
const VALUE_COUNT = TABLE_DIMENSION ** 3 * CHANNEL_COUNT;

export const COLOR_TABLE_SIZE_BYTES = VALUE_COUNT * Float32Array.BYTES_PER_ELEMENT;

/** Part of the cached file's name. Increase it whenever the table's values change. */
export const COLOR_TABLE_VERSION = 1;

// From linear RGB in each gamut to linear Rec.709, by rows.
const BT2020_MATRIX: Matrix = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];
const APPLE_WIDE_GAMUT_MATRIX: Matrix = [
  [1.7073, -0.519, -0.1883],
  [-0.125, 1.3147, -0.1897],
  [-0.0436, -0.1912, 1.2348],
];

const ENCODINGS: Record<ColorEncoding, { decodeValue: (code: number) => number; matrix: Matrix }> =
  {
    bt2020: { decodeValue: decodeLog, matrix: BT2020_MATRIX },
    apple_wide_gamut: { decodeValue: decodeLog, matrix: APPLE_WIDE_GAMUT_MATRIX },
    hlg: { decodeValue: decodeHlg, matrix: BT2020_MATRIX },
  };

/**
 * Builds the table from `encoding` to Rec.709, in the layout of `RenderPlan.colorTableUri`. It
 * yields often, for time slicing.
 */
export function* buildColorTable(encoding: ColorEncoding): Generator<void, Float32Array> {
  const { decodeValue, matrix } = ENCODINGS[encoding];
  const [redWeights, greenWeights, blueWeights] = matrix;
  const maxLinear = decodeValue(1);
  const convertChannel = (weights: Weights, red: number, green: number, blue: number): number =>
    encodeRec709(weights[0] * red + weights[1] * green + weights[2] * blue, maxLinear);
  const linearSteps = Array.from({ length: TABLE_DIMENSION }, (_, index) =>
    decodeValue(index / (TABLE_DIMENSION - 1)),
  );
  const table = new Float32Array(VALUE_COUNT);
  let offset = 0;

  for (const blue of linearSteps) {
    for (const green of linearSteps) {
      for (const red of linearSteps) {
        table[offset] = convertChannel(redWeights, red, green, blue);
        table[offset + 1] = convertChannel(greenWeights, red, green, blue);
        table[offset + 2] = convertChannel(blueWeights, red, green, blue);
        table[offset + 3] = 1;
        offset += CHANNEL_COUNT;
      }
    }
    yield;
  }
  return table;
}
