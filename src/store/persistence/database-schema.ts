import type { TablesSchema } from 'tinybase/store';

import type { DatabaseConnection } from '@/services/database';

import { runTransaction } from './transactions';

/** One SQLite file, with a table for each TinyBase table and a column for each cell. */
export interface DatabaseSchema {
  /** A `Files` path. */
  path: string;
  tables: TablesSchema;
  /**
   * The SQL statements at index `n` convert data from `schemaVersion` `n + 1` to `n + 2`. They run
   * after missing tables and columns are added, so an addition alone needs no migration.
   */
  migrations: string[][];
}

export class NewerSchemaError extends Error {}

async function addMissingColumns(
  connection: DatabaseConnection,
  tableId: string,
  cellIds: string[],
): Promise<void> {
  const columns = await connection.executeSql('SELECT name FROM pragma_table_info(?)', [tableId]);
  const missingNames = cellIds
    .filter((cellId) => !columns.some(({ name }) => name === cellId))
    .map((cellId) => `"${cellId}"`);
  const statements =
    columns.length === 0
      ? [`CREATE TABLE "${tableId}" (id TEXT PRIMARY KEY, ${missingNames.join(', ')})`]
      : missingNames.map((name) => `ALTER TABLE "${tableId}" ADD COLUMN ${name}`);
  for (const sql of statements) await connection.executeSql(sql, []);
}

/** Brings the file up to `schema`. A file that is current, or newer, is not written to. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  schema: DatabaseSchema,
): Promise<void> {
  const schemaVersion = schema.migrations.length + 1;
  const [versionRow] = await connection.executeSql('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > schemaVersion) {
    throw new NewerSchemaError(
      `${schema.path} has storedVersion=${storedVersion}, above schemaVersion=${schemaVersion}`,
    );
  }

  await runTransaction(connection, async () => {
    for (const [tableId, cells] of Object.entries(schema.tables)) {
      await addMissingColumns(connection, tableId, Object.keys(cells));
    }
    if (storedVersion === schemaVersion) return;
    const isNewFile = storedVersion === 0;
    const statements = isNewFile ? [] : schema.migrations.slice(storedVersion - 1).flat();
    for (const sql of statements) await connection.executeSql(sql, []);
    await connection.executeSql(`PRAGMA user_version = ${schemaVersion}`, []);
  });
}
