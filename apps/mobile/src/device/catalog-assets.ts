import { Asset } from 'expo-asset';

import type { TranslatedLanguage } from '../i18n/catalog';

// The Metro config makes `.jsonc` an asset extension, so each module here is an asset id.
const catalogModules = require.context('../i18n/catalogs', false, /\.jsonc$/);

export function getCatalogAsset(language: TranslatedLanguage): Asset {
  return Asset.fromModule(catalogModules<number>(`./${language}.jsonc`));
}
