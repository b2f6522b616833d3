import { getStrings, splitPluralKey } from './catalog-entries';

const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count}}';
/** U+066B is the Arabic decimal sign. */
const FIGURE = /\d+(?:[.,\u066b]\d+)?|½/g;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/;
const FIGURE_CHECKED_KEY = /^(guide|model)\./;

/** Pairs each translated string with its source. A plural form that English lacks gets `_other`. */
function listStringPairs({ english, translation }) {
  const englishStrings = getStrings(english);
  return [...getStrings(translation)].flatMap(([key, text]) => {
    const englishText =
      englishStrings.get(key) ?? englishStrings.get(`${splitPluralKey(key).baseKey}_other`);
    return englishText === undefined ? [] : [{ key, text, englishText }];
  });
}

function compareLists(subject: string, actual: string[], expected: string[]) {
  const [actualText, expectedText] = [actual.join(' '), expected.join(' ')];
  return actualText === expectedText
    ? []
    : [`${subject} are [${actualText}], expected [${expectedText}]`];
}

/** True for Arabic `two`. False for French `one`, which covers both 0 and 1. */
function isSingleCountCategory(category: string, locale: string) {
  const pluralRules = new Intl.PluralRules(locale);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => pluralRules.select(count) === category).length === 1;
}

function listPlaceholders(text: string, ignoresCount: boolean) {
  return [...new Set(text.match(PLACEHOLDER))]
    .filter((placeholder) => !(ignoresCount && placeholder === COUNT_PLACEHOLDER))
    .sort();
}

export function findPlaceholderErrors({ english, translation, locale }) {
  return listStringPairs({ english, translation }).flatMap(({ key, text, englishText }) => {
    const { category } = splitPluralKey(key);
    const isCountOptional =
      category !== undefined &&
      (isSingleCountCategory(category, locale) || !englishText.includes(COUNT_PLACEHOLDER));
    return compareLists(
      `${key}: placeholders`,
      listPlaceholders(text, isCountOptional),
      listPlaceholders(englishText, isCountOptional),
    );
  });
}

/** Single words, names and symbols ("System", "Natural Earth") can be equal in two languages. */
function isTranslatable(sentence: string) {
  const words = sentence
    .replace(PLACEHOLDER, '')
    .split(/\s+/)
    .filter((token) => /\p{L}{2}/u.test(token));
  return words.length >= 2 && words.some((word) => /^\p{Ll}{3}/u.test(word));
}

export function findEnglishSentences({ english, translation }) {
  return listStringPairs({ english, translation }).flatMap(({ key, text, englishText }) =>
    englishText
      .split(/[.!?](?:\s+|$)/)
      .filter((sentence) => isTranslatable(sentence) && text.includes(sentence))
      .map((sentence) => `${key}: untranslated text "${sentence}"`),
  );
}

function listFigures(text: string) {
  const figures = text.replace(PLACEHOLDER, '').match(FIGURE) ?? [];
  return figures.map((figure) => figure.replace(/[,\u066b]/, '.'));
}

/** Order counts, or an adult's limit could be swapped with a child's. */
export function findFigureErrors({ english, translation }) {
  return listStringPairs({ english, translation })
    .filter(({ key }) => FIGURE_CHECKED_KEY.test(key))
    .flatMap(({ key, text, englishText }) =>
      compareLists(`${key}: figures in order`, listFigures(text), listFigures(englishText)),
    );
}

export function findEmptyStrings({ translation }) {
  return [...getStrings(translation)]
    .filter(([, text]) => text.trim() === '')
    .map(([key]) => `${key}: empty string`);
}

export function findArabicIndicDigits({ translation }) {
  return [...getStrings(translation)]
    .filter(([, text]) => ARABIC_INDIC_DIGIT.test(text))
    .map(([key]) => `${key}: Arabic-Indic digit, expected 0-9`);
}
