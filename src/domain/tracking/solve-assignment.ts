import { findMinimum } from './find-minimum';

interface ColumnNode<Row> {
  /** The dual variable that keeps reduced costs non-negative. */
  potential: number;
  match: Edge<Row> | null;
}

interface Edge<Row> {
  row: Row;
  /** All edges of `row`, including this one. */
  rowEdges: Edge<Row>[];
  node: ColumnNode<Row>;
  cost: number;
}

interface PathStep<Row> {
  edge: Edge<Row>;
  distance: number;
  previous: PathStep<Row> | null;
}

/**
 * Pairs rows with columns at the lowest total cost (the Hungarian method on a sparse graph).
 * Staying unpaired costs 0, so only pairs with a negative cost are made.
 */
export function solveAssignment<Row, Column>(
  rows: readonly Row[],
  columns: readonly Column[],
  getCost: (row: Row, column: Column) => number,
): Map<Row, Column> {
  const nodes = columns.map((column): ColumnNode<Row> & { column: Column } => ({
    column,
    potential: 0,
    match: null,
  }));
  for (const row of rows) {
    const rowEdges: Edge<Row>[] = [];
    for (const node of nodes) {
      const cost = getCost(row, node.column);
      if (cost < 0) rowEdges.push({ row, rowEdges, node, cost });
    }
    if (rowEdges.length === 0) continue;
    const unpairedNode = { potential: 0, match: null };
    rowEdges.push({ row, rowEdges, node: unpairedNode, cost: 0 });
    augmentMatching(rowEdges);
  }
  const columnByRow = new Map<Row, Column>();
  for (const { column, match } of nodes) {
    if (match) columnByRow.set(match.row, column);
  }
  return columnByRow;
}

/** Adds a row along the shortest path to a free column, found with Dijkstra's algorithm. */
function augmentMatching<Row>(rowEdges: Edge<Row>[]): void {
  const visitedSteps = new Map<ColumnNode<Row>, PathStep<Row>>();
  const openSteps = new Map<ColumnNode<Row>, PathStep<Row>>();

  function visitNearest(
    edges: Edge<Row>[],
    rowDistance: number,
    previous: PathStep<Row> | null,
  ): PathStep<Row> | null {
    for (const edge of edges) {
      const distance = rowDistance + edge.cost - edge.node.potential;
      const isShorter = distance < (openSteps.get(edge.node)?.distance ?? Infinity);
      if (isShorter && !visitedSteps.has(edge.node)) {
        openSteps.set(edge.node, { edge, distance, previous });
      }
    }
    const nearest = findMinimum(openSteps.values(), (step) => step.distance);
    if (nearest) {
      openSteps.delete(nearest.edge.node);
      visitedSteps.set(nearest.edge.node, nearest);
    }
    return nearest;
  }

  let lastStep = visitNearest(rowEdges, 0, null);
  while (lastStep?.edge.node.match) {
    const { match, potential } = lastStep.edge.node;
    lastStep = visitNearest(match.rowEdges, lastStep.distance - match.cost + potential, lastStep);
  }
  if (!lastStep) return;
  for (const step of visitedSteps.values()) {
    step.edge.node.potential += step.distance - lastStep.distance;
  }
  for (let step: PathStep<Row> | null = lastStep; step; step = step.previous) {
    step.edge.node.match = step.edge;
  }
}
