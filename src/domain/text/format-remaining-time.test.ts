import { describeRemainingTime, formatRemainingTime } from './format-remaining-time';

it.each([
  [0, '0 min'],
  [59, '<1 min'],
  [119, '1 min'],
  [60_000, '16 h'],
])('abbreviates %i s as %s', (remainingSec, expected) => {
  expect(formatRemainingTime(remainingSec)).toBe(expected);
});

it.each([
  [0, '0 minutes left'],
  [59, 'Less than a minute left'],
  [60, '1 minute left'],
  [120, '2 minutes left'],
  [60_000, '16 hours left'],
])('describes %i s as "%s"', (remainingSec, expected) => {
  expect(describeRemainingTime(remainingSec)).toBe(expected);
});
