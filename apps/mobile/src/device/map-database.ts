import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import mapAssetId from '../../assets/map.db';
import { shareConnection } from '../services/map-database';
import { getAssetFile } from './asset-file';

// The database is held in memory, so no copy on disk can outlive an app update or fill a backup.
export const openMapDatabase = shareConnection(async () => {
  const file = await getAssetFile(Asset.fromModule(mapAssetId));
  return deserializeDatabaseAsync(await file.bytes());
});
