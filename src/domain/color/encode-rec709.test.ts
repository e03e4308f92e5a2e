import { encodeRec709 } from './encode-rec709';

it('keeps middle gray at its standard level', () => {
  expect(encodeRec709(0.18, 12)).toBeCloseTo(0.409, 3);
});

it('keeps highlight headroom above diffuse white', () => {
  expect(encodeRec709(0.9, 12)).toBeCloseTo(0.79, 2);
});

it.each([12, 20])('encodes the reflectance %d as white', (linear) => {
  expect(encodeRec709(linear, 12)).toBeCloseTo(1, 6);
});

it('encodes a negative channel as black', () => {
  expect(encodeRec709(-0.5, 12)).toBe(0);
});
