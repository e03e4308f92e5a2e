import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlRow } from '@/services/database';

export const database: Database = {
  async openConnection(path) {
    // A cached connection could still be inside the transaction of a failed load.
    const connection = await openDatabaseAsync(
      path,
      { useNewConnection: true },
      Paths.document.uri,
    );
    return {
      executeSql: (sql, parameters) => connection.getAllAsync<SqlRow>(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },
};
