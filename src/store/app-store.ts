import { TAKES_DIRECTORY } from '@/domain/take/take-paths';
import type { DatabaseConnection } from '@/services/database';
import type { Services } from '@/services/services';

import { openPersistedStore, type PersistedStore } from './persistence/persisted-store';
import { LIBRARY_SCHEMA, PREFERENCES_SCHEMA } from './schema';

export interface AppStore {
  /** Settings, entitlement and scripts. */
  preferences: PersistedStore;
  /** Takes and the Follow quota, together so that a charge is one transaction. */
  library: PersistedStore;
}

/** Resolves when the preferences are loaded. The library continues to load in the background. */
export async function openAppStore(
  { database, files, storage }: Pick<Services, 'database' | 'files' | 'storage'>,
  onError: (operation: string, error: unknown) => void,
): Promise<AppStore> {
  async function openLibraryConnection(path: string): Promise<DatabaseConnection> {
    await files.createDirectory(TAKES_DIRECTORY);
    await storage
      .excludeFromBackup(files.getUri(TAKES_DIRECTORY))
      .catch((error: unknown) => onError('excludeFromBackup', error));
    return database.openConnection(path);
  }

  const preferences = openPersistedStore({
    schema: PREFERENCES_SCHEMA,
    files,
    openConnection: (path) => database.openConnection(path),
    onError,
  });
  await preferences.waitUntilLoaded();
  const library = openPersistedStore({
    schema: LIBRARY_SCHEMA,
    files,
    openConnection: openLibraryConnection,
    onError,
  });
  return { preferences, library };
}
