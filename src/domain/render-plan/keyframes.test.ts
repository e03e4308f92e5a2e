import { FULL_FRAME, packKeyframes } from './keyframes';

it('packs a keyframe in the order of the native contract', () => {
  const sourceRect = { x: 0.1, y: 0, width: 0.25, height: 1 };
  const keyframe = { tMs: 40, sourceRect, destinationRect: FULL_FRAME, cornerRadius: 0.5 };

  expect(packKeyframes([keyframe])).toEqual([40, 0.1, 0, 0.25, 1, 0, 0, 1, 1, 0.5]);
});
