import { computeCropWidth, computeCropX } from './crop-geometry';

it.each([
  [1920, 1080, 0.31640625],
  [4032, 3024, 0.421875],
  [1080, 1080, 0.5625],
  [1080, 2400, 1],
  [0, 0, 1],
])('gives a %i by %i source the crop width %d', (width, height, expected) => {
  expect(computeCropWidth({ width, height })).toBe(expected);
});

it.each([
  ['centers the crop on the target', 0.5, 0.375],
  ['clamps the crop to the left edge', 0.05, 0],
  ['clamps the crop to the right edge', 0.95, 0.75],
])('%s', (_title, centerX, expected) => {
  expect(computeCropX(centerX, 0.25)).toBe(expected);
});
