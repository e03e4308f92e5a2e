import { formatMagnification } from './format-magnification';

it.each([
  [0.5, '.5'],
  [0.98, '1'],
  [2.44, '2.4'],
  [10, '10'],
  [12.6, '13'],
])('formats %f as %s', (magnification, expectedText) => {
  expect(formatMagnification(magnification)).toBe(expectedText);
});
