import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import mapAssetId from '../../assets/map.db';
import { shareConnection } from '../services/map-database';

// The database is held in memory, so no copy on disk can outlive an app update or fill a backup.
export const openMapDatabase = shareConnection(async () => {
  // In a release build this uses no network: iOS returns the file in the app bundle, and Android
  // copies the raw resource to the cache directory.
  const { localUri } = await Asset.fromModule(mapAssetId).downloadAsync();
  if (localUri === null) throw new Error('The map asset has no localUri after downloadAsync');
  return deserializeDatabaseAsync(await new File(localUri).bytes());
});
