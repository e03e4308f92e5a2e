import { buildLibraryRows } from './library-rows';

function createDatedId(id: string, dayOfMonth: number) {
  return { id, createdAt: new Date(2027, 0, dayOfMonth, 12).getTime() };
}

it('wraps the takes of one day at the column count', () => {
  const takes = [createDatedId('c', 8), createDatedId('b', 8), createDatedId('a', 8)];

  expect(buildLibraryRows(takes, 2)).toMatchObject([
    { kind: 'day' },
    { takeIds: ['c', 'b'] },
    { takeIds: ['a'] },
  ]);
});

it('starts a new row under the heading of each day', () => {
  const takes = [createDatedId('b', 8), createDatedId('a', 7)];

  expect(buildLibraryRows(takes, 2)).toMatchObject([
    { kind: 'day' },
    { takeIds: ['b'] },
    { kind: 'day' },
    { takeIds: ['a'] },
  ]);
});
