import type { Row, Store, TablesSchema } from 'tinybase/store';

import type { DatabaseConnection, SqlRow, SqlValue } from '@/services/database';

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
    for (const sqlRow of page) {
      tables.setRow(tableId, String(sqlRow.id), decodeRow(sqlRow, tableSchema));
    }
  } while (page.length === PAGE_ROW_COUNT);
}

/** Returns the statement that makes the stored row equal to the row in `tables`. */
export function buildRowStatement(
  tables: Store,
  tableId: string,
  rowId: string,
): { sql: string; parameters: SqlValue[] } {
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
