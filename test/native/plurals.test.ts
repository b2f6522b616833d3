import { loadTranslator } from '../support/translator';

// CLDR's categories for 0, 1, 2, 5 and 22. The set-up removes Intl.PluralRules, as Hermes lacks it.
test.each([
  ['en', '_other _one _other _other _other'],
  ['fr', '_one _one _other _other _other'],
  ['pt', '_other _one _other _other _other'],
  ['pl', '_many _one _few _many _few'],
  ['ar', '_zero _one _two _few _many'],
])('%s selects its plural forms through the polyfill', (language, expectedSuffixes) => {
  const translator = loadTranslator(language);
  const suffixes = [0, 1, 2, 5, 22].map((count) =>
    translator.services.pluralResolver.getSuffix(translator.language, count),
  );
  expect(suffixes.join(' ')).toBe(expectedSuffixes);
});
