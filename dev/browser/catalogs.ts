import { getCatalogAsset } from '@seasick/mobile/src/device/catalog-assets';
import type { Catalog, TranslatedLanguage } from '@seasick/mobile/src/i18n/catalog';

import { fetchAsset } from './assets';

const downloadedCatalogs: Partial<Record<TranslatedLanguage, Catalog>> = {};

async function downloadCatalog(language: TranslatedLanguage): Promise<Catalog> {
  const response = await fetchAsset(getCatalogAsset(language));
  return response.json();
}

export async function readCatalog(language: TranslatedLanguage): Promise<Catalog> {
  downloadedCatalogs[language] ??= await downloadCatalog(language);
  return downloadedCatalogs[language];
}
