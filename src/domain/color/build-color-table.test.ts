import { buildColorTable } from './build-color-table';
import { runGenerator } from '../../../test/support/domain/run-generator';

function readEntry(table: Float32Array, redIndex: number, greenIndex: number, blueIndex: number) {
  const offset = 4 * (redIndex + 33 * (greenIndex + 33 * blueIndex));
  return [...table.slice(offset, offset + 4)];
}

describe.each([
  { gamut: 'bt2020', expectedOrange: [0.4976, 0.3015, 0.2076] },
  { gamut: 'apple_wide_gamut', expectedOrange: [0.5076, 0.3165, 0.1883] },
] as const)('gamut=$gamut', ({ gamut, expectedOrange }) => {
  const table = runGenerator(buildColorTable(gamut));
  const grays = Array.from({ length: 33 }, (_, index) => readEntry(table, index, index, index));

  it('has the size that the native modules accept', () => {
    expect(table.byteLength).toBe(574_992);
  });

  it('converts an orange to Rec.709, with the red index fastest', () => {
    expect(readEntry(table, 16, 14, 12)).toEqual([
      ...expectedOrange.map((value) => expect.closeTo(value, 3) as number),
      1,
    ]);
  });

  it('keeps every gray neutral', () => {
    for (const [red, green, blue] of grays) {
      expect([green, blue]).toEqual([expect.closeTo(red!, 3), expect.closeTo(red!, 3)]);
    }
  });

  it('keeps the grays in order', () => {
    const levels = grays.map(([red]) => red!);

    expect(levels).toEqual([...levels].sort((first, second) => first - second));
  });

  it('has only values from 0 to 1', () => {
    expect(table.every((value) => value >= 0 && value <= 1)).toBe(true);
  });
});
