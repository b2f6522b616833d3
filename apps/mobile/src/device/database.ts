import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../data/sql-connection';

export async function openDatabase(): Promise<SqlConnection> {
  // This runs again whenever Android recreates the activity. By default both calls would share one
  // native connection, which Android closes when the first JavaScript object is garbage collected.
  const database = await openDatabaseAsync('seasickness.db', { useNewConnection: true });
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
