import { formatLocalDate } from './format-local-date';

it('keeps the date until the last millisecond of the local day', () => {
  expect(formatLocalDate(new Date(2027, 0, 8, 23, 59, 59, 999).getTime())).toBe('2027-01-08');
});

it('changes the date at local midnight', () => {
  expect(formatLocalDate(new Date(2027, 0, 9).getTime())).toBe('2027-01-09');
});
