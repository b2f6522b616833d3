import { LANGUAGES } from '@seasick/core';

import { readCatalog } from './catalogs';
import { ownsDatabaseFiles } from './database';
import { openMapDatabase } from './map-database';

const IDLE_TIMEOUT_MS = 300;

function downloadAssets(): void {
  const translatedLanguages = LANGUAGES.filter((language) => language !== 'en');
  Promise.all([...translatedLanguages.map(readCatalog), openMapDatabase()]).catch(
    (error: unknown) => console.warn('Asset preload failed', error),
  );
}

/**
 * Downloads the map and the translations, so that they work offline as on a phone. Call it only
 * after the app's own database has opened: two concurrent first opens fail in the browser.
 */
export function preloadAssets(): void {
  // Started while another tab holds its files, expo-sqlite would fail until the page is reloaded.
  if (ownsDatabaseFiles()) requestIdleCallback(downloadAssets, { timeout: IDLE_TIMEOUT_MS });
}
