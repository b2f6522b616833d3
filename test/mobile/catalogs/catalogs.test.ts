import { LANGUAGES } from '@seasick/core';

import { readCatalogFile } from '../../../apps/mobile/locales.config';
import { LANGUAGE_DETAILS } from '../../../apps/mobile/src/i18n/languages';
import { findArrayLengthErrors, findKeyErrors } from './structure-checks';
import {
  findArabicIndicDigits,
  findEmptyStrings,
  findEnglishSentences,
  findFigureErrors,
  findPlaceholderErrors,
} from './text-checks';

const ENGLISH_CATALOG = readCatalogFile('en');
const SECTIONS = Object.keys(ENGLISH_CATALOG);
/** Excel's rule: 1 to 31 characters, none of \ / ? * [ ] :, and no apostrophe at either end. */
const VALID_SHEET_NAME = /^(?!')[^\\/?*[\]:]{1,31}(?<!')$/;

// Test names start with the language code: `npx jest test/mobile/catalogs -t '^de '` runs one.
describe.each(LANGUAGES)('%s', (language) => {
  const catalog = readCatalogFile(language);

  test('has the same sections as English', () => {
    expect(Object.keys(catalog)).toEqual(SECTIONS);
  });

  test('has valid, distinct names for the exported sheets', () => {
    const logName = catalog.common.tabs.logbook;
    const creditsName = catalog.export.credits.sheetName;
    expect(logName).toMatch(VALID_SHEET_NAME);
    expect(creditsName).toMatch(VALID_SHEET_NAME);
    expect(logName.toLowerCase()).not.toBe(creditsName.toLowerCase());
  });

  test.each(SECTIONS)('section %s is complete and consistent with English', (section) => {
    const comparison = {
      english: { [section]: ENGLISH_CATALOG[section] },
      translation: { [section]: catalog[section] },
      locale: LANGUAGE_DETAILS[language].defaultLocale,
    };
    expect([
      ...findKeyErrors(comparison),
      ...findArrayLengthErrors(comparison),
      ...findPlaceholderErrors(comparison),
      ...findEmptyStrings(comparison),
      ...findFigureErrors(comparison),
      ...findArabicIndicDigits(comparison),
      ...(language === 'en' ? [] : findEnglishSentences(comparison)),
    ]).toEqual([]);
  });
});
