import { sampleCropPath } from './crop-path';

const PATH = [
  { tMs: 1000, centerX: 0.25 },
  { tMs: 2000, centerX: 0.75 },
];

it.each([
  ['is constant before the first keyframe', 0, 0.25],
  ['is linear between keyframes', 1250, 0.375],
  ['is constant after the last keyframe', 9000, 0.75],
])('%s', (_title, tMs, expected) => {
  expect(sampleCropPath(PATH, tMs)).toBe(expected);
});

it('centers the crop for an empty path', () => {
  expect(sampleCropPath([], 0)).toBe(0.5);
});
