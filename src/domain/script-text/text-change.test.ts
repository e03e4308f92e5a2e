import { mapCharOffset } from './text-change';

it('keeps an offset before the edit', () => {
  expect(mapCharOffset('one two three', 'one two four', 4)).toBe(4);
});

it('shifts an offset after the edit', () => {
  expect(mapCharOffset('one two three', 'zero one two three', 8)).toBe(13);
});

it('moves an offset inside deleted text to the start of the deletion', () => {
  expect(mapCharOffset('one two four', 'one four', 6)).toBe(4);
});
