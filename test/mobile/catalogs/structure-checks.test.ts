import { findArrayLengthErrors, findKeyErrors } from './structure-checks';

describe('findKeyErrors', () => {
  const DAYS = { days_one: '{{count}} day', days_other: '{{count}} days' };

  test('reports a missing nested key', () => {
    const english = { tabs: { guide: 'Guide', settings: 'Settings' } };
    const translation = { tabs: { guide: 'Ratgeber' } };
    expect(findKeyErrors({ english, translation, locale: 'de' })).toEqual([
      'tabs.settings: missing key',
    ]);
  });

  test('reports a key that is missing from an array item', () => {
    const english = { tips: [{ lead: 'Eat.', text: 'Little and often.' }] };
    const translation = { tips: [{ lead: 'Essen.' }] };
    expect(findKeyErrors({ english, translation, locale: 'de' })).toEqual([
      'tips.0.text: missing key',
    ]);
  });

  test('reports an extra key', () => {
    const translation = { save: 'Speichern', undo: 'Rückgängig' };
    expect(findKeyErrors({ english: { save: 'Save' }, translation, locale: 'de' })).toEqual([
      'undo: extra key',
    ]);
  });

  test.each([
    ['de', []],
    ['pl', ['few', 'many']],
    ['ar', ['few', 'many', 'two', 'zero']],
  ])('with only the English plural forms, %s lacks %j', (locale, categories) => {
    expect(findKeyErrors({ english: DAYS, translation: DAYS, locale }).sort()).toEqual(
      categories.map((category) => `days_${category}: missing plural form`),
    );
  });

  test('reports a plural form that the language does not have', () => {
    const translation = { ...DAYS, days_few: '{{count}} Tage' };
    expect(findKeyErrors({ english: DAYS, translation, locale: 'de' })).toEqual([
      'days_few: extra key',
    ]);
  });
});

describe('findArrayLengthErrors', () => {
  test.each([[['eins']], [['eins', 'zwei', 'drei']]])('reports %j against 2 items', (steps) => {
    expect(
      findArrayLengthErrors({ english: { steps: ['one', 'two'] }, translation: { steps } }),
    ).toEqual([`steps: array length is ${steps.length}, expected 2`]);
  });
});

describe('joke arrays', () => {
  const createCatalog = (jokeCount) => ({ result: { jokes: { v1: Array(jokeCount).fill('Ha') } } });
  const english = createCatalog(4);

  test.each([3, 5])('may have %i jokes where English has 4', (jokeCount) => {
    const comparison = { english, translation: createCatalog(jokeCount), locale: 'de' };
    expect([...findKeyErrors(comparison), ...findArrayLengthErrors(comparison)]).toEqual([]);
  });

  test('need at least 3 jokes', () => {
    expect(findArrayLengthErrors({ english, translation: createCatalog(2) })).toEqual([
      'result.jokes.v1: array length is 2, expected at least 3',
    ]);
  });
});
