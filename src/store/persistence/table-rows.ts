import type { Row, Store, TablesSchema } from 'tinybase/store';

import type { DatabaseConnection, SqlRow, SqlValue } from '@/services/database';

import type { SqlStatement } from './transactions';

/** Each page is one turn of the JavaScript thread, so a large library never stalls the camera. */
const PAGE_ROW_COUNT = 16;

type TableSchema = TablesSchema[string];

/** SQLite stores booleans as 0 and 1. A null is left out, so that the cell takes its default. */
function decodeRow(sqlRow: SqlRow, tableSchema: TableSchema): Row {
  const row: Row = {};
  for (const [cellId, { type }] of Object.entries(tableSchema)) {
    const value = sqlRow[cellId] ?? null;
    if (value !== null) row[cellId] = type === 'boolean' ? value === 1 : value;
  }
  return row;
}

export async function loadTable(
  connection: DatabaseConnection,
  tables: Store,
  tableId: string,
  tableSchema: TableSchema,
): Promise<void> {
  const sql = `SELECT * FROM "${tableId}" WHERE id > ? ORDER BY id LIMIT ${PAGE_ROW_COUNT}`;
  let page: SqlRow[] = [];
  do {
    page = await connection.executeSql(sql, [page.at(-1)?.id ?? '']);
    tables.transaction(() => {
      for (const sqlRow of page) {
        tables.setRow(tableId, String(sqlRow.id), decodeRow(sqlRow, tableSchema));
      }
    });
  } while (page.length === PAGE_ROW_COUNT);
}

/** Loads the rows of a corrupt table that can be reached from its first or its last row. */
export async function loadReadableRows(
  connection: DatabaseConnection,
  tables: Store,
  tableId: string,
  tableSchema: TableSchema,
): Promise<void> {
  const scans = [
    { condition: 'rowid > ? ORDER BY rowid', startRowId: 0 },
    { condition: 'rowid < ? ORDER BY rowid DESC', startRowId: Number.MAX_SAFE_INTEGER },
  ];
  for (const { condition, startRowId } of scans) {
    const sql = `SELECT rowid, * FROM "${tableId}" WHERE ${condition} LIMIT 1`;
    const readNextRow = async (rowId: number): Promise<SqlRow | undefined> =>
      (await connection.executeSql(sql, [rowId]).catch(() => []))[0];

    // Corrupt pages can be out of order, so a scan can return to an earlier row.
    const visitedRowIds = new Set<number>();
    let sqlRow = await readNextRow(startRowId);
    while (sqlRow && !visitedRowIds.has(Number(sqlRow.rowid))) {
      visitedRowIds.add(Number(sqlRow.rowid));
      tables.setRow(tableId, String(sqlRow.id), decodeRow(sqlRow, tableSchema));
      sqlRow = await readNextRow(Number(sqlRow.rowid));
    }
  }
}

/** Returns the statement that makes the stored row equal to the row in `tables`. */
export function buildRowStatement(tables: Store, tableId: string, rowId: string): SqlStatement {
  if (!tables.hasRow(tableId, rowId)) {
    return { sql: `DELETE FROM "${tableId}" WHERE id = ?`, parameters: [rowId] };
  }
  const row = tables.getRow(tableId, rowId);
  const columns = Object.keys(row).map((cellId) => `"${cellId}"`);
  const values = Object.values(row).map((cell) =>
    typeof cell === 'boolean' ? Number(cell) : (cell as SqlValue),
  );
  // Unlike INSERT OR REPLACE, an upsert keeps the columns that a later version of the app added.
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return {
    sql:
      `INSERT INTO "${tableId}" (id, ${columns.join(', ')}) ` +
      `VALUES (?${', ?'.repeat(columns.length)}) ` +
      `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    parameters: [rowId, ...values],
  };
}
