import { getPlanOutputDurationMs } from './get-plan-output-duration-ms';

it('lengthens a plan that is slowed down', () => {
  expect(getPlanOutputDurationMs({ durationMs: 1000, speed: 0.25, thinning: null })).toBe(4000);
});

it('shortens only the thinned part', () => {
  const thinning = { untilMs: 40_000, frameStride: 4 };

  expect(getPlanOutputDurationMs({ durationMs: 50_000, speed: 1, thinning })).toBe(20_000);
});
