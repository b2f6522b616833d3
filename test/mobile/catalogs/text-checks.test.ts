import {
  findArabicIndicDigits,
  findEmptyStrings,
  findEnglishSentences,
  findFigureErrors,
  findPlaceholderErrors,
} from './text-checks';

function createComparison(key, englishText, text, locale = 'de') {
  return { english: { [key]: englishText }, translation: { [key]: text }, locale };
}

describe('findPlaceholderErrors', () => {
  const DAYS = { days_one: '{{count}} day', days_other: '{{count}} days' };

  test.each([
    ['renamed', 'Bis {{maximal}}', '{{maximal}}'],
    ['dropped', 'Bis zum Ende', ''],
    ['unclosed', 'Bis {{max}', ''],
    ['added', '{{min}} bis {{max}}', '{{max}} {{min}}'],
  ])('reports a placeholder that is %s', (_, text, actual) => {
    expect(findPlaceholderErrors(createComparison('limit', 'Up to {{max}}', text))).toEqual([
      `limit: placeholders are [${actual}], expected [{{max}}]`,
    ]);
  });

  test('accepts placeholders in another order', () => {
    const comparison = createComparison('at', '{{score}} at {{time}}', 'Um {{time}}: {{score}}');
    expect(findPlaceholderErrors(comparison)).toEqual([]);
  });

  test('accepts a form for exactly 0, 1 or 2 without the count', () => {
    const translation = { days_zero: 'لا أيام', days_one: 'يوم واحد', days_two: 'يومان' };
    expect(findPlaceholderErrors({ english: DAYS, translation, locale: 'ar' })).toEqual([]);
  });

  test('accepts a form without the count where the English form has none', () => {
    const comparison = createComparison('delete_one', 'Delete it', 'La supprimer', 'fr');
    expect(findPlaceholderErrors(comparison)).toEqual([]);
  });

  test.each([
    ['pl', 'days_few', 'kilka dni'],
    ['fr', 'days_one', 'un jour'],
  ])('requires the count in %s %s, which covers several numbers', (locale, key, text) => {
    expect(findPlaceholderErrors({ english: DAYS, translation: { [key]: text }, locale })).toEqual([
      `${key}: placeholders are [], expected [{{count}}]`,
    ]);
  });
});

describe('findEnglishSentences', () => {
  test('reports an untranslated label', () => {
    expect(findEnglishSentences(createComparison('retry', 'Try again', 'Try again'))).toEqual([
      'retry: untranslated text "Try again"',
    ]);
  });

  test('reports one English sentence in a translated paragraph', () => {
    const comparison = createComparison(
      'tip',
      'Stay on deck. Watch the horizon.',
      'Bleib an Deck. Watch the horizon.',
    );
    expect(findEnglishSentences(comparison)).toEqual([
      'tip: untranslated text "Watch the horizon"',
    ]);
  });

  test.each(['System', 'Natural Earth', 'Isle of Man', 'PAN-PAN, PAN-PAN', '{{h}} h {{m}} min'])(
    'accepts "%s" unchanged',
    (text) => {
      expect(findEnglishSentences(createComparison('label', text, text))).toEqual([]);
    },
  );
});

describe('findFigureErrors', () => {
  const ENGLISH_TEXT = 'For 12 hours (a child: 8).';

  test.each([
    ['changed', '21 Stunden (Kind: 8).', '21 8'],
    ['written as a word', 'Zwölf Stunden (Kind: 8).', '8'],
    ['swapped with another', '8 Stunden (Kind: 12).', '8 12'],
  ])('reports a figure that is %s', (_, text, actual) => {
    expect(findFigureErrors(createComparison('guide.sign', ENGLISH_TEXT, text))).toEqual([
      `guide.sign: figures in order are [${actual}], expected [12 8]`,
    ]);
  });

  test('reports a dropped half', () => {
    expect(findFigureErrors(createComparison('guide.salt', '½ teaspoon', 'Teelöffel'))).toEqual([
      'guide.salt: figures in order are [], expected [½]',
    ]);
  });

  test('checks the model page', () => {
    expect(findFigureErrors(createComparison('model.hull', '15% less', '50 % weniger'))).toEqual([
      'model.hull: figures in order are [50], expected [15]',
    ]);
  });

  test.each(['0.2', '0,2', '0\u066b2'])('accepts the decimal sign in %s', (figure) => {
    expect(findFigureErrors(createComparison('guide.rate', '0.2 Hz', `${figure} Hz`))).toEqual([]);
  });

  test('ignores other sections', () => {
    expect(findFigureErrors(createComparison('plan.title', '7 days', 'Woche'))).toEqual([]);
  });
});

test.each(['', ' '])('findEmptyStrings reports %j', (text) => {
  expect(findEmptyStrings({ translation: { steps: ['Atmen', text] } })).toEqual([
    'steps.1: empty string',
  ]);
});

test.each(['١٦', '۱۶'])('findArabicIndicDigits reports %s', (digits) => {
  const translation = { eastern: `القناة ${digits}`, western: 'القناة 16' };
  expect(findArabicIndicDigits({ translation })).toEqual([
    'eastern: Arabic-Indic digit, expected 0-9',
  ]);
});
