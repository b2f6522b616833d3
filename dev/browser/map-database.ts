import mapAssetId from '@seasick/mobile/assets/map.db';
import { shareConnection } from '@seasick/mobile/src/services/map-database';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

export const openMapDatabase = shareConnection(async () => {
  const { uri } = Asset.fromModule(mapAssetId);
  const response = await fetch(uri, { priority: 'low' });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
});

/**
 * Downloads the map in the background, so that it works offline as it does on a phone. Call it only
 * after the app's own database has opened: two concurrent first opens fail in the browser.
 */
export function preloadMapDatabase(): void {
  openMapDatabase().catch((error: unknown) => console.warn('Map database preload failed', error));
}
