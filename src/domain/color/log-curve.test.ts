import { decodeLog } from './log-curve';

it.each([
  [0.150476, 0],
  [0.2085553, 0.01],
  [0.488272, 0.18],
  [0.681687, 0.9],
  [1, 12],
])('decodes the code value %f to the reflectance %f', (code, expectedLinear) => {
  expect(decodeLog(code)).toBeCloseTo(expectedLinear, 4);
});

it('decodes a negative code value to the minimum reflectance', () => {
  expect(decodeLog(-0.1)).toBe(-0.05641088);
});
