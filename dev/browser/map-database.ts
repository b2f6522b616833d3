import mapAssetId from '@seasick/mobile/assets/map.db';
import {
  type MapDatabase,
  shareConnection,
  type SqlParameters,
} from '@seasick/mobile/src/services/map-database';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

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

const PRELOAD_TIMEOUT_MS = 300;

export const openMapDatabase = shareConnection(async () => {
  const { uri } = Asset.fromModule(mapAssetId);
  const response = await fetch(uri, { priority: 'low' });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const fileBytes = new Uint8Array(await response.arrayBuffer());
  return transferTilesAsHex(await deserializeDatabaseAsync(fileBytes));
});

/**
 * Downloads the map in the background, so that it works offline as it does on a phone. Call it only
 * after the app's own database has opened: two concurrent first opens fail in the browser.
 */
export function preloadMapDatabase(): void {
  requestIdleCallback(
    () => {
      openMapDatabase().catch((error: unknown) =>
        console.warn('Map database preload failed', error),
      );
    },
    { timeout: PRELOAD_TIMEOUT_MS },
  );
}
