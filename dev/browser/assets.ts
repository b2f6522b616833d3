import type { Asset } from 'expo-asset';

export async function fetchAsset({ uri }: Asset): Promise<Response> {
  const response = await fetch(uri, { priority: 'low' });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response;
}
