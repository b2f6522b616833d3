import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@seasick/core';
import type { ExpoConfig } from 'expo/config';

import type { Catalog } from './src/i18n/catalog';

export function readCatalogFile(language: Language): Catalog {
  const fileName = language === 'en' ? 'en.json' : `${language}.jsonc`;
  return JSON.parse(readFileSync(path.join(__dirname, 'src/i18n/catalogs', fileName), 'utf8'));
}

/** The texts that the operating system shows: the home-screen name and the permission prompts. */
export function readNativeTexts(language: Language): Catalog['native'] {
  return readCatalogFile(language).native;
}

export function buildLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const texts = readNativeTexts(language);
      const ios = {
        CFBundleDisplayName: texts.homeScreenName,
        NSLocationWhenInUseUsageDescription: texts.locationPermission,
        NSMotionUsageDescription: texts.motionPermission,
      };
      return [language, { ios, android: { app_name: texts.homeScreenName } }];
    }),
  );
}
