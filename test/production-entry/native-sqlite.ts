import type { Database, DatabaseConnection, SqlRow, SqlValue } from '@/services/database';

/** expo-sqlite's native module, as far as `openDatabaseAsync` and `getAllAsync` use it. */
export function createNativeSqlite(database: Database) {
  class NativeStatement {
    sql = '';
    rows: SqlRow[] = [];

    async runAsync({ connection }: NativeDatabase, parameters: Record<number, SqlValue>) {
      this.rows = await (await connection).executeSql(this.sql, Object.values(parameters));
      return { lastInsertRowId: 0, changes: 0, firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getColumnNamesAsync() {
      return Object.keys(this.rows[0] ?? {});
    }
    getAllAsync() {
      return this.rows.slice(1).map((row) => Object.values(row));
    }
    finalizeAsync = jest.fn();
  }

  class NativeDatabase {
    connection: Promise<DatabaseConnection>;

    constructor(databasePath: string) {
      this.connection = database.openConnection(databasePath);
    }
    initAsync = jest.fn();
    prepareAsync(statement: NativeStatement, sql: string) {
      statement.sql = sql;
    }
  }

  return { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: jest.fn() };
}
