import { formatDay } from './format-date';

const nowMs = new Date(2027, 0, 1, 0, 5).getTime();

it('names the current day', () => {
  expect(formatDay(new Date(2027, 0, 1, 0, 0).getTime(), nowMs)).toBe('Today');
});

it('names the previous day across the end of a year', () => {
  expect(formatDay(new Date(2026, 11, 31, 23, 59).getTime(), nowMs)).toBe('Yesterday');
});

it('includes the year of a date in another year', () => {
  expect(formatDay(new Date(2026, 11, 30).getTime(), nowMs)).toContain('2026');
});
