import { createStore as createTables, type Store } from 'tinybase/store';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DatabaseConnection } from '@/services/database';

import { migrateDatabase, NewerSchemaError } from './database-schema';
import { type DatabaseFile, isCorruptionError, repairDatabase } from './repair-database';
import { buildRowStatement, loadReadableRows, loadTable } from './table-rows';
import { commitStatements } from './transactions';

export interface PersistenceState {
  /** After `failed` or `newer_version` the store works in memory and never writes to its file. */
  loadStatus: 'loading' | 'loaded' | 'failed' | 'newer_version';
  /** True from a failed save until the next successful one, which includes the failed rows. */
  hasSaveFailed: boolean;
  /** True once a corrupt file was replaced by one with the rows that could still be read. */
  wasRepaired: boolean;
}

export interface PersistedStore {
  /** Every transaction is saved automatically. Write only after `waitUntilLoaded`. */
  tables: Store;
  state: StoreApi<PersistenceState>;
  /** Resolves when loading has ended, in success or failure. */
  waitUntilLoaded: () => Promise<void>;
  /** Resolves with whether all earlier changes are on disk. It never rejects. */
  flushChanges: () => Promise<boolean>;
}

interface PersistedStoreOptions extends DatabaseFile {
  onError: (operation: string, error: unknown) => void;
}

/**
 * Starts loading a TinyBase store from SQLite, and then saves the rows that change.
 *
 * TinyBase's tabular persister is not used: it begins auto-saving by rewriting every row in one
 * statement, which exceeds SQLite's variable limit near 1,000 takes, and it drops a failed save.
 */
export function openPersistedStore(options: PersistedStoreOptions): PersistedStore {
  const { schema, openConnection, onError } = options;
  const tables = createTables().setTablesSchema(schema.tables);
  const state = createStore<PersistenceState>(() => ({
    loadStatus: 'loading',
    hasSaveFailed: false,
    wasRepaired: false,
  }));
  let dirtyRows = new Map<string, { tableId: string; rowId: string }>();
  let loadedConnection: DatabaseConnection | null = null;
  let lastSave = Promise.resolve(true);

  async function saveDirtyRows(): Promise<boolean> {
    const connection = loadedConnection;
    if (!connection) return false;
    if (dirtyRows.size === 0) return true;

    const rows = dirtyRows;
    dirtyRows = new Map();
    const statements = [...rows.values()].map(({ tableId, rowId }) =>
      buildRowStatement(tables, tableId, rowId),
    );
    try {
      await commitStatements(connection, statements).catch((error: unknown) => {
        // Corruption in a page that loading does not read would fail this save at every launch.
        if (!isCorruptionError(error)) throw error;
        onError(`repair ${schema.path}`, error);
        return repairFile(connection);
      });
      state.setState({ hasSaveFailed: false });
      return true;
    } catch (error) {
      dirtyRows = new Map([...rows, ...dirtyRows]);
      onError(`save ${schema.path}`, error);
      state.setState({ hasSaveFailed: true });
      return false;
    }
  }

  function flushChanges(): Promise<boolean> {
    lastSave = lastSave.then(saveDirtyRows);
    return lastSave;
  }

  async function repairFile(corruptConnection: DatabaseConnection): Promise<void> {
    loadedConnection = await repairDatabase(options, corruptConnection, tables);
    state.setState({ wasRepaired: true });
  }

  async function loadFile(connection: DatabaseConnection): Promise<void> {
    try {
      await migrateDatabase(connection, schema);
      for (const [tableId, tableSchema] of Object.entries(schema.tables)) {
        await loadTable(connection, tables, tableId, tableSchema);
      }
      loadedConnection = connection;
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      onError(`repair ${schema.path}`, error);
      for (const [tableId, tableSchema] of Object.entries(schema.tables)) {
        await loadReadableRows(connection, tables, tableId, tableSchema);
      }
      await repairFile(connection);
    }
  }

  async function loadTables(): Promise<PersistenceState['loadStatus']> {
    try {
      await loadFile(await openConnection(schema.path));
      tables.addRowListener(null, null, (_tables, tableId, rowId) => {
        dirtyRows.set(`${tableId}/${rowId}`, { tableId, rowId });
        void flushChanges();
      });
      return 'loaded';
    } catch (error) {
      onError(`load ${schema.path}`, error);
      return error instanceof NewerSchemaError ? 'newer_version' : 'failed';
    }
  }

  const loading = loadTables().then((loadStatus) => state.setState({ loadStatus }));
  return { tables, state, waitUntilLoaded: () => loading, flushChanges };
}
