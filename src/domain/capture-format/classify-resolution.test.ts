import { classifyResolution } from './classify-resolution';

it.each([
  [1280, 720, 'hd'],
  [1920, 1080, 'hd'],
  [3840, 2160, '4k'],
  [1920, 1440, 'full_sensor'],
  [4032, 3024, 'full_sensor'],
  [960, 540, null],
  [1440, 1080, null],
  [4224, 3024, null],
])('classifies %i×%i as %s', (width, height, expectedResolution) => {
  expect(classifyResolution({ width, height })).toBe(expectedResolution);
});
