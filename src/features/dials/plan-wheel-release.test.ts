import { planWheelRelease } from './plan-wheel-release';

it('snaps a slow release to the nearest step', () => {
  expect(planWheelRelease(10.4, 12, 40).targetIndex).toBe(10);
});

it('carries a flick on in its direction', () => {
  expect(planWheelRelease(20, -50, 40)).toEqual({ targetIndex: 10, durationMs: 600 });
});

it('stops a flick sooner at the end of the scale', () => {
  expect(planWheelRelease(35, 50, 40)).toEqual({ targetIndex: 40, durationMs: 300 });
});
