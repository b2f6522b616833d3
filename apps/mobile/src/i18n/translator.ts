// Hermes has no Intl.PluralRules. FormatJS's polyfill would also need Intl.Locale, which it lacks too.
import 'intl-pluralrules';

import type { Language } from '@seasick/core';
import { createInstance, type i18n } from 'i18next';

import type { Catalog } from './catalog';
import { LANGUAGE_DETAILS } from './languages';

export function createTranslator(language: Language, catalog: Catalog): i18n {
  // The locale selects the plural rules: those of plain `pt` are Brazilian.
  const { defaultLocale } = LANGUAGE_DETAILS[language];
  const translator = createInstance();
  void translator.init({
    lng: defaultLocale,
    fallbackLng: false,
    resources: { [defaultLocale]: { translation: catalog } },
    initAsync: false,
    // React renders strings as text, so escaping would show as `&amp;`.
    interpolation: { escapeValue: false },
  });
  return translator;
}
