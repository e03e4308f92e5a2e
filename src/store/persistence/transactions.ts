import type { DatabaseConnection, SqlValue } from '@/services/database';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

export async function runTransaction(
  connection: DatabaseConnection,
  executeStatements: () => Promise<void>,
): Promise<void> {
  try {
    await connection.executeSql('BEGIN', []);
    await executeStatements();
    await connection.executeSql('COMMIT', []);
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk, and then rejects this.
    await connection.executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

/** Applies either all of `statements` or none. */
export function commitStatements(
  connection: DatabaseConnection,
  statements: SqlStatement[],
): Promise<void> {
  return runTransaction(connection, async () => {
    for (const { sql, parameters } of statements) await connection.executeSql(sql, parameters);
  });
}
