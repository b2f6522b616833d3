import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@seasick/core';
import type { ExpoConfig } from 'expo/config';

import type englishTexts from './src/i18n/catalogs/en/native.json';

/** The texts that the operating system shows: the home-screen name and the permission prompts. */
export function readNativeTexts(language: Language): typeof englishTexts {
  const filePath = path.join(__dirname, 'src/i18n/catalogs', language, 'native.json');
  return JSON.parse(readFileSync(filePath, 'utf8'));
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
