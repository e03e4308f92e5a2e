import type { Database as SqlDatabase, Statement } from 'sql.js';

import type { DatabaseConnection, SqlRow } from '@/services/database';

import type { FakeServices } from '../../fakes/create-fake-services';
import { initSqlJs } from '../../fakes/fake-database';
import type { FakeProcess } from '../../fakes/fake-process';

interface MemoryDatabase {
  database: SqlDatabase;
  statementsBySql: Map<string, Statement>;
  isInTransaction: boolean;
}

export interface MemoryDatabases {
  /** Makes `services` open these databases instead of the files on its disk. */
  attachTo(services: FakeServices): void;
  close(): void;
}

function createConnection(memory: MemoryDatabase, process: FakeProcess): DatabaseConnection {
  const { database, statementsBySql } = memory;
  return {
    close: () => Promise.resolve(),
    async executeSql(sql, parameters) {
      if (sql === 'COMMIT' || !process.isAlive()) {
        await process.commitWrite(sql, () => database.run(sql));
        memory.isInTransaction = false;
        return [];
      }
      if (sql === 'BEGIN') memory.isInTransaction = true;
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      statement.bind(parameters);
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
      return rows;
    },
  };
}

/** SQLite databases that stay open across launches, which avoids exporting a file at each commit. */
export function createMemoryDatabases(): MemoryDatabases {
  const databasesByPath = new Map<string, MemoryDatabase>();

  async function openDatabase(path: string): Promise<MemoryDatabase> {
    let memory = databasesByPath.get(path);
    if (!memory) {
      const database = new (await initSqlJs()).Database();
      database.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
      memory = { database, statementsBySql: new Map(), isInTransaction: false };
      databasesByPath.set(path, memory);
    }
    if (memory.isInTransaction) memory.database.run('ROLLBACK');
    memory.isInTransaction = false;
    return memory;
  }

  return {
    attachTo({ database, process }) {
      database.openConnection = async (path) => createConnection(await openDatabase(path), process);
    },
    close: () => databasesByPath.forEach(({ database }) => database.close()),
  };
}
