// Hermes has no Intl.PluralRules. FormatJS's polyfill would also need Intl.Locale, which it lacks too.
import 'intl-pluralrules';

import type { Language } from '@seasick/core';
import { createInstance, type i18n } from 'i18next';

import { LANGUAGE_DETAILS } from './languages';

// Metro bundles every catalogue file, but evaluates one only when it is requested.
const catalogFiles = require.context('./catalogs', true, /\.json$/);

/** `./de/predict.json` becomes the `predict` section of the German catalogue. */
function loadCatalog(language: Language): Record<string, object> {
  const prefix = `./${language}/`;
  const filePaths = catalogFiles.keys().filter((filePath) => filePath.startsWith(prefix));
  return Object.fromEntries(
    filePaths.map((filePath) => [
      filePath.slice(prefix.length, -'.json'.length),
      catalogFiles<object>(filePath),
    ]),
  );
}

export function createTranslator(language: Language): i18n {
  // The locale selects the plural rules: those of plain `pt` are Brazilian.
  const { defaultLocale } = LANGUAGE_DETAILS[language];
  const translator = createInstance();
  void translator.init({
    lng: defaultLocale,
    fallbackLng: false,
    resources: {
      [defaultLocale]: { translation: loadCatalog(language) },
    },
    initAsync: false,
    // React renders strings as text, so escaping would show as `&amp;`.
    interpolation: { escapeValue: false },
  });
  return translator;
}
