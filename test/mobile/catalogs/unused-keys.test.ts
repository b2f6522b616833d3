import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ENGLISH_CATALOG } from '../../../apps/mobile/src/i18n/catalog';
import { getStrings, splitPluralKey } from './catalog-entries';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src');
/** A string or template literal such as 'common.save' or `fields.labels.${key}`. */
const KEY_LITERAL = /(?<=['"`])\w+\.(?:[\w.]|\$\{[^}]+\})+(?=['"`])/g;

function readAppSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** A literal uses its key and every key below it. A substitution matches any one key segment. */
function findUnusedKeys(catalog, source) {
  const patterns = (source.match(KEY_LITERAL) ?? []).map((literal) => {
    const pattern = literal.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.');
    return new RegExp(`^${pattern}(\\.|$)`);
  });
  return [...getStrings(catalog).keys()].filter(
    (key) => !patterns.some((pattern) => pattern.test(splitPluralKey(key).baseKey)),
  );
}

test('the app uses every English key', () => {
  // `native` is read by locales.config.ts, not through translation keys.
  const { native, ...runtimeSections } = ENGLISH_CATALOG;
  expect(findUnusedKeys(runtimeSections, readAppSource())).toEqual([]);
});

describe('findUnusedKeys', () => {
  test('reports a key that only starts like a used one', () => {
    const catalog = { common: { save: 'Save', saved: 'Saved' } };
    expect(findUnusedKeys(catalog, "t('common.save')")).toEqual(['common.saved']);
  });

  test.each(["t('common.age.days', { count })", 't(`common.age.${unit}`)', "t('common.age')"])(
    'counts %s as a use',
    (source) => {
      expect(findUnusedKeys({ common: { age: { days_one: '1 day' } } }, source)).toEqual([]);
    },
  );
});
