import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/**
 * In a release build this uses no network: iOS returns the file in the app bundle, and Android
 * copies the raw resource to the cache directory.
 */
export async function getAssetFile(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);
  return new File(localUri);
}
