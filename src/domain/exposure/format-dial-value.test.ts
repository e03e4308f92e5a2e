import { formatDialValue, formatExposureOffset, formatShutter } from './format-dial-value';

it.each([
  [0.016_661, '1/60'],
  [1 / 3, '1/3'],
  [0.5, '0.5s'],
  [30, '30s'],
])('formats a shutter of %f s as %s', (shutterSec, expected) => {
  expect(formatShutter(shutterSec, { unit: 'fraction', fps: 30 })).toBe(expected);
});

it('formats 1/50 at 24 fps as 172.8 degrees', () => {
  expect(formatShutter(1 / 50, { unit: 'degrees', fps: 24 })).toBe('172.8°');
});

it('rounds a color temperature to 50 K', () => {
  expect(formatDialValue('whiteBalance', 5187.3, { unit: 'fraction', fps: 30 })).toBe('5200K');
});

it.each([
  [0.1, '±0 EV'],
  [0.6, '+0.7 EV'],
  [-2, '−2.0 EV'],
])('formats an exposure offset of %f as %s', (offsetEv, expected) => {
  expect(formatExposureOffset(offsetEv)).toBe(expected);
});
