import type { Database as SqlDatabase, SqlJsStatic } from 'sql.js';

import type { Database, SqlRow, SqlValue } from '@/services/database';

import type { FakeDisk } from './fake-disk';
import { getAppUri } from './fake-files';
import type { FakeProcess } from './fake-process';
import { runAsync } from './run-async';

// This build embeds its WebAssembly, so it loads the same way in Jest and in a browser.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- The build has no type declarations.
export const initSqlJs = require('sql.js/dist/sql-wasm-inline.js') as () => Promise<SqlJsStatic>;

export interface FakeDatabase extends Database {
  /** Statements that match `pattern` reject until it is set to null. */
  setFailingStatements(pattern: RegExp | null): void;
}

function selectRows(database: SqlDatabase, sql: string, parameters: SqlValue[]): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. Each commit replaces the database file on the disk. */
export function createFakeDatabase(process: FakeProcess, disk: FakeDisk): FakeDatabase {
  let failingPattern: RegExp | null = null;

  return {
    setFailingStatements(pattern) {
      failingPattern = pattern;
    },
    async openConnection(path) {
      const uri = getAppUri(path);
      const sqlJs = await initSqlJs();
      // sql.js modifies the array that it opens.
      const database = new sqlJs.Database(disk.readFile(uri)?.slice());
      let isInTransaction = false;
      let hasUnsavedChanges = false;

      return {
        async executeSql(sql, parameters) {
          if (failingPattern?.test(sql)) throw new Error(`disk I/O error in sql=${sql}`);
          const rows = selectRows(database, sql, parameters);
          if (/^\s*BEGIN/i.test(sql)) isInTransaction = true;
          else if (/^\s*(COMMIT|END|ROLLBACK)/i.test(sql)) isInTransaction = false;
          else if (!/^\s*(SELECT|PRAGMA [^=]*$)/i.test(sql)) hasUnsavedChanges = true;

          if (hasUnsavedChanges && !isInTransaction) {
            hasUnsavedChanges = false;
            await process.commitWrite(`commit ${path}`, () => {
              disk.writeFile(uri, database.export());
            });
          }
          return rows;
        },
        close: () => runAsync(() => database.close()),
      };
    },
  };
}
