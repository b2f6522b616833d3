import type { Language } from '@seasick/core';

import englishCatalog from './catalogs/en.json';

export type Catalog = typeof englishCatalog;

/** The languages whose catalogues are assets, which are read on demand. */
export type TranslatedLanguage = Exclude<Language, 'en'>;

/** Compiled into the app, so that there is text to show even when no asset can be read. */
export const ENGLISH_CATALOG: Catalog = englishCatalog;
