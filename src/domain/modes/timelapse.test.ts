import {
  computeTimelapseDurationMs,
  computeTimelapseThinning,
  planTimelapseIntervals,
} from './timelapse';

const AUTO_INTERVALS = [
  { fromMs: 0, intervalMs: 500 },
  { fromMs: 600_000, intervalMs: 2000 },
];

describe('planTimelapseIntervals', () => {
  it('switches Auto from 0.5 s to 2 s at ten minutes', () => {
    expect(planTimelapseIntervals(null, null)).toEqual(AUTO_INTERVALS);
  });

  it('keeps a chosen interval for the whole take', () => {
    expect(planTimelapseIntervals(5000, null)).toEqual([{ fromMs: 0, intervalMs: 5000 }]);
  });

  it.each([null, 1000])('lengthens chosenIntervalMs=%p to the shutter time', (intervalMs) => {
    expect(planTimelapseIntervals(intervalMs, 8)).toEqual([{ fromMs: 0, intervalMs: 8000 }]);
  });

  it('starts Auto at a divisor of 2 s when the shutter exceeds 0.5 s', () => {
    expect(planTimelapseIntervals(null, 0.8)[0]).toEqual({ fromMs: 0, intervalMs: 1000 });
  });
});

describe('computeTimelapseThinning', () => {
  it('keeps every frame of a take that ends before the switch', () => {
    expect(computeTimelapseThinning(AUTO_INTERVALS, 40_000)).toBeNull();
  });

  it('keeps every fourth frame from before the switch', () => {
    expect(computeTimelapseThinning(AUTO_INTERVALS, 41_000)).toEqual({
      untilMs: 40_000,
      frameStride: 4,
    });
  });
});

it.each([
  { elapsedMs: 60_000, expectedMs: 4000 },
  { elapsedMs: 660_000, expectedMs: 11_000 },
])('predicts $expectedMs ms of video after $elapsedMs ms in Auto', ({ elapsedMs, expectedMs }) => {
  expect(computeTimelapseDurationMs(AUTO_INTERVALS, elapsedMs)).toBe(expectedMs);
});
