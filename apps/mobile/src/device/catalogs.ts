import type { Catalog, TranslatedLanguage } from '../i18n/catalog';
import { getAssetFile } from './asset-file';
import { getCatalogAsset } from './catalog-assets';

export async function readCatalog(language: TranslatedLanguage): Promise<Catalog> {
  const file = await getAssetFile(getCatalogAsset(language));
  return JSON.parse(await file.text());
}
