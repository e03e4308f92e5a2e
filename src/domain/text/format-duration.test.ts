import { formatDuration, formatTimecode } from './format-duration';

it('truncates a timecode to whole seconds', () => {
  expect(formatTimecode(12_999)).toBe('00:12');
});

it('adds hours to a timecode from one hour', () => {
  expect(formatTimecode(3_723_000)).toBe('1:02:03');
});

it('rounds a duration and omits its leading zero', () => {
  expect(formatDuration(59_600)).toBe('1:00');
});
