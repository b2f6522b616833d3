import { getArrays, getStrings, splitPluralKey } from './catalog-entries';

const MIN_JOKE_COUNT = 3;

/** Jokes are written anew in each language, so their number may differ. */
function isJokeKey(key: string) {
  return key.includes('.jokes.');
}

/** The English keys, with each plural expanded to the categories of `locale`. */
function listExpectedKeys(english: object, locale: string) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = [...getStrings(english).keys()].flatMap((key) => {
    const { baseKey, category } = splitPluralKey(key);
    return category ? [key, ...pluralCategories.map((name) => `${baseKey}_${name}`)] : [key];
  });
  return new Set(keys);
}

export function findKeyErrors({ english, translation, locale }) {
  const expectedKeys = listExpectedKeys(english, locale);
  const actualKeys = new Set(getStrings(translation).keys());
  const missingKeys = [...expectedKeys].filter((key) => !actualKeys.has(key) && !isJokeKey(key));
  const extraKeys = [...actualKeys].filter((key) => !expectedKeys.has(key) && !isJokeKey(key));
  return [
    ...missingKeys.map(
      (key) => `${key}: missing ${splitPluralKey(key).category ? 'plural form' : 'key'}`,
    ),
    ...extraKeys.map((key) => `${key}: extra key`),
  ];
}

export function findArrayLengthErrors({ english, translation }) {
  const translatedArrays = getArrays(translation);
  return [...getArrays(english)].flatMap(([key, { length: expectedLength }]) => {
    const length = translatedArrays.get(key)?.length ?? 0;
    if (isJokeKey(key))
      return length < MIN_JOKE_COUNT
        ? [`${key}: array length is ${length}, expected at least ${MIN_JOKE_COUNT}`]
        : [];
    return length === expectedLength
      ? []
      : [`${key}: array length is ${length}, expected ${expectedLength}`];
  });
}
