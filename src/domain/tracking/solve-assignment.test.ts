import fc from 'fast-check';

import { solveAssignment } from './solve-assignment';

const COLUMNS = [0, 1, 2, 3];

function solveMatrix(rows: number[][]) {
  return solveAssignment(rows, COLUMNS, (row, column) => row[column] ?? Infinity);
}

function searchLowestCost([row, ...otherRows]: number[][], columns: number[]): number {
  if (!row) return 0;
  const pairedCosts = columns.map((column) => {
    const otherColumns = columns.filter((other) => other !== column);
    return row[column]! + searchLowestCost(otherRows, otherColumns);
  });
  return Math.min(searchLowestCost(otherRows, columns), ...pairedCosts);
}

it('gives up the cheapest pair for a lower total', () => {
  const rows = [
    [-10, -9],
    [-8, -1],
  ];
  const columnByRow = solveMatrix(rows);

  expect(rows.map((row) => columnByRow.get(row))).toEqual([1, 0]);
});

it('makes no pair whose cost is not negative', () => {
  expect(solveMatrix([[0, 3, NaN]]).size).toBe(0);
});

it('finds the same total as an exhaustive search', () => {
  const row = fc.array(fc.integer({ min: -20, max: 5 }), { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.array(row, { maxLength: 5 }), (rows) => {
    const total = [...solveMatrix(rows)].reduce((sum, [costs, column]) => sum + costs[column]!, 0);

    expect(total).toBe(searchLowestCost(rows, COLUMNS));
  });
  fc.assert(property, { seed: 916, numRuns: 300 });
});
