import { splitSpans } from './split-spans';

const BLOCK = { start: 10, end: 50 };

it('divides a block around the current word', () => {
  expect(splitSpans(BLOCK, [], { start: 20, end: 25 })).toEqual([
    { start: 10, end: 20, kind: 'read' },
    { start: 20, end: 25, kind: 'current' },
    { start: 25, end: 50, kind: 'upcoming' },
  ]);
});

it('marks a block before the current word as read', () => {
  expect(splitSpans(BLOCK, [], { start: 60, end: 65 })).toEqual([{ ...BLOCK, kind: 'read' }]);
});

it('clips a cue that starts in the previous block', () => {
  expect(splitSpans(BLOCK, [{ start: 5, end: 15 }], { start: 0, end: 4 })).toEqual([
    { start: 10, end: 15, kind: 'cue' },
    { start: 15, end: 50, kind: 'upcoming' },
  ]);
});
