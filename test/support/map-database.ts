import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs, { type BindParams } from 'sql.js';

import { shareConnection } from '../../apps/mobile/src/services/map-database';

export const MAP_ASSET_PATH = path.resolve(__dirname, '../../apps/mobile/assets/map.db');

/** The bundled map database on sql.js. Like expo-sqlite, it prepares each statement anew. */
export const openMapDatabase = shareConnection(async () => {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database(readFileSync(MAP_ASSET_PATH));
  return {
    async getAllAsync<Row>(sql: string, parameters: BindParams) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
});
