import mapAssetId from '@seasick/mobile/assets/map.db';
import {
  type MapDatabase,
  shareConnection,
  type SqlParameters,
} from '@seasick/mobile/src/services/map-database';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { fetchAsset } from './assets';

function decodeHex(hex: string): Uint8Array {
  return new Uint8Array(hex.length / 2).map((_, index) =>
    parseInt(hex.slice(2 * index, 2 * index + 2), 16),
  );
}

/**
 * expo-sqlite's web worker posts a blob as a view of its WebAssembly heap, which copies the whole
 * heap, database included, for every tile. Text is copied by itself.
 */
function transferTilesAsHex(database: MapDatabase): MapDatabase {
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]> {
      if (!sql.startsWith('SELECT data FROM')) return database.getAllAsync(sql, parameters);
      const rows = await database.getAllAsync<{ hex: string }>(
        `SELECT hex(data) AS hex FROM (${sql})`,
        parameters,
      );
      return rows.map(({ hex }) => ({ data: decodeHex(hex) }) as Row);
    },
  };
}

export const openMapDatabase = shareConnection(async () => {
  const response = await fetchAsset(Asset.fromModule(mapAssetId));
  const fileBytes = new Uint8Array(await response.arrayBuffer());
  return transferTilesAsHex(await deserializeDatabaseAsync(fileBytes));
});
