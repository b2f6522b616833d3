import { LANGUAGES } from '@seasick/core';

import { LANGUAGE_DETAILS } from '../../../apps/mobile/src/i18n/languages';
import { listSections, readSection } from './catalog-files';
import { findArrayLengthErrors, findKeyErrors } from './structure-checks';
import {
  findArabicIndicDigits,
  findEmptyStrings,
  findEnglishSentences,
  findFigureErrors,
  findPlaceholderErrors,
} from './text-checks';

const SECTIONS = listSections('en');
/** Excel's rule: 1 to 31 characters, none of \ / ? * [ ] :, and no apostrophe at either end. */
const VALID_SHEET_NAME = /^(?!')[^\\/?*[\]:]{1,31}(?<!')$/;

// Test names start with the language code: `npx jest test/mobile/catalogs -t '^de '` runs one.
describe.each(LANGUAGES)('%s', (language) => {
  test('has the same files as English', () => {
    expect(listSections(language)).toEqual(SECTIONS);
  });

  test('has valid, distinct names for the exported sheets', () => {
    const logName = readSection(language, 'common').common.tabs.logbook;
    const creditsName = readSection(language, 'export').export.credits.sheetName;
    expect(logName).toMatch(VALID_SHEET_NAME);
    expect(creditsName).toMatch(VALID_SHEET_NAME);
    expect(logName.toLowerCase()).not.toBe(creditsName.toLowerCase());
  });

  test.each(SECTIONS)('%s.json is complete and consistent with English', (section) => {
    const comparison = {
      english: readSection('en', section),
      translation: readSection(language, section),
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
