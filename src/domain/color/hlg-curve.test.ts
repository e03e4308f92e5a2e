import { decodeHlg } from './hlg-curve';

it.each([
  [0, 0],
  [0.38, 0.18],
  [0.75, 1],
])('decodes the code value %f to the reflectance %f', (code, expectedLinear) => {
  expect(decodeHlg(code)).toBeCloseTo(expectedLinear, 2);
});
