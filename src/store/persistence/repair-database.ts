import type { Store } from 'tinybase/store';

import type { DatabaseConnection } from '@/services/database';
import type { Files } from '@/services/files';

import { type DatabaseSchema, migrateDatabase } from './database-schema';
import { buildRowStatement } from './table-rows';
import { commitStatements } from './transactions';

export interface DatabaseFile {
  schema: DatabaseSchema;
  files: Files;
  openConnection: (path: string) => Promise<DatabaseConnection>;
}

/** Matches SQLITE_CORRUPT and SQLITE_NOTADB. A locked file or a full disk is not corruption. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database/.test(String(error));
}

async function writeDatabase(file: DatabaseFile, path: string, tables: Store): Promise<void> {
  const statements = tables
    .getTableIds()
    .flatMap((tableId) =>
      tables.getRowIds(tableId).map((rowId) => buildRowStatement(tables, tableId, rowId)),
    );
  await file.files.deletePath(path);
  const connection = await file.openConnection(path);
  try {
    await migrateDatabase(connection, file.schema);
    await commitStatements(connection, statements);
  } finally {
    await connection.close();
  }
}

async function findUnusedArchivePath(files: Files, path: string): Promise<string> {
  let index = 1;
  while ((await files.getSizeBytes(`${path}.corrupt-${index}`)) !== null) index += 1;
  return `${path}.corrupt-${index}`;
}

/** A copy, because a crash after a rename would leave no file at `path`, and so an empty store. */
async function archiveFile(files: Files, path: string): Promise<void> {
  const bytes = await files.readBytes(path, 0, (await files.getSizeBytes(path)) ?? 0);
  await files.writeFile(await findUnusedArchivePath(files, path), bytes);
}

/**
 * Replaces a corrupt file with one that holds `tables`, and resolves with its connection. The
 * corrupt file is kept as `<path>.corrupt-<n>`, and is replaced only once the new one is complete.
 */
export async function repairDatabase(
  file: DatabaseFile,
  corruptConnection: DatabaseConnection,
  tables: Store,
): Promise<DatabaseConnection> {
  const { files, schema } = file;
  const replacementPath = `${schema.path}.replacement`;
  await writeDatabase(file, replacementPath, tables);
  await corruptConnection.close();
  await archiveFile(files, schema.path);
  await files.moveFile(replacementPath, schema.path);
  return file.openConnection(schema.path);
}
