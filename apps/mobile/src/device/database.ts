import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../data/sql-connection';

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('seasickness.db');
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
