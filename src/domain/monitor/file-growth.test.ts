import { type FileGrowth, measureBitRate, trackFileGrowth } from './file-growth';

function measureSamples(samples: [captureTimeMs: number, recordedBytes: number][]) {
  const growth = samples
    .map(([captureTimeMs, recordedBytes]) => ({ captureTimeMs, recordedBytes }))
    .reduce<FileGrowth | null>(trackFileGrowth, null);
  return measureBitRate(growth);
}

it('measures between the samples at which the file grew', () => {
  expect(
    measureSamples([
      [1000, 500],
      [5000, 4500],
      [5900, 4500],
    ]),
  ).toBe(8000);
});

it('measures nothing in the first three seconds', () => {
  expect(
    measureSamples([
      [1000, 500],
      [3900, 4500],
    ]),
  ).toBeNull();
});

it('discards the measurement when the recording ends', () => {
  expect(
    measureSamples([
      [1000, 500],
      [5000, 4500],
      [5100, 0],
    ]),
  ).toBeNull();
});
