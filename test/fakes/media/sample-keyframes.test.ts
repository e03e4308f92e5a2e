import { FULL_FRAME, packKeyframes } from '@/domain/render-plan/keyframes';

import { sampleKeyframes } from './sample-keyframes';

function createKeyframe(tMs: number, x: number) {
  const sourceRect = { x, y: 0, width: 0.25, height: 1 };
  return { tMs, sourceRect, destinationRect: FULL_FRAME, cornerRadius: 0.5 };
}

const keyframeValues = packKeyframes([
  createKeyframe(1000, 0.125),
  createKeyframe(2000, 0.25),
  createKeyframe(4000, 0.75),
]);

it.each([
  ['holds the first keyframe before it', 0, 0.125],
  ['returns a keyframe at its own time', 2000, 0.25],
  ['interpolates between two keyframes', 3000, 0.5],
  ['holds the last keyframe after it', 9000, 0.75],
])('%s', (_description, tMs, expectedX) => {
  expect(sampleKeyframes(keyframeValues, tMs).sourceRect.x).toBe(expectedX);
});

it('holds a single keyframe at all times', () => {
  expect(sampleKeyframes(packKeyframes([createKeyframe(0, 0.1)]), 500).sourceRect.x).toBe(0.1);
});

it('rejects a layer with no keyframe', () => {
  expect(() => sampleKeyframes([], 0)).toThrow(RangeError);
});
