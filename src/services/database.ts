export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement with `?` placeholders, and resolves with the rows that it selects. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface Database {
  /** Opens or creates the SQLite file at a `Files` path. */
  openConnection(path: string): Promise<DatabaseConnection>;
}
