import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlRow } from '@/services/database';

export const database: Database = {
  async openConnection(path) {
    const connection = await openDatabaseAsync(path, {}, Paths.document.uri);
    return { executeSql: (sql, parameters) => connection.getAllAsync<SqlRow>(sql, parameters) };
  },
};
