import { formatSize } from './format-size';

it('rounds a small file up to one megabyte', () => {
  expect(formatSize(40_000)).toBe('1 MB');
});

it('uses gigabytes from 1,000 megabytes', () => {
  expect(formatSize(3_050_000_000)).toBe('3.1 GB');
});
