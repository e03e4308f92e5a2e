import { buildHistogramPath } from './build-histogram-path';

it('draws the bins upward from the baseline, darkest first', () => {
  expect(buildHistogramPath([1, 0.5, 0], { width: 100, height: 40 })).toBe(
    'M0 40L0.0 0.0L50.0 20.0L100.0 40.0L100 40Z',
  );
});
