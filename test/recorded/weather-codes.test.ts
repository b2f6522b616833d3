import { getWeatherKind } from '@seasick/core/logbook';

import { weatherCodes as labels } from '../../apps/mobile/src/i18n/catalogs/en.json';
import { readCsvRecording } from './recordings';

// Codes 0 to 3 are labeled by cloud amount, not as in the WMO table.
const DEFINITIONS = readCsvRecording('wmo/wmo-4677-en.csv')
  .map((row) => ({
    code: Number(row.CodeFigure),
    text: `${row.EntryName_en} ${row.EntryName_sub1_en}`,
  }))
  .filter(({ code }) => code >= 4);

function expectAllToMatch(definitions, pattern) {
  expect(definitions).not.toHaveLength(0);
  expect(definitions.filter(({ text }) => !pattern.test(text))).toEqual([]);
}

test.each([
  ...[
    /fog/i,
    /drizzle/i,
    /\brain\b/i,
    /snow/i,
    /hail/i,
    /thunder/i,
    /shower/i,
    /dust/i,
    /moderate/i,
    /heavy/i,
    /severe/i,
  ].map((pattern) => [pattern, pattern]),
  [/\blight\b/i, /slight/i],
  [/at times/, /intermittent/i],
  [/freezing/i, /(?<!not )freezing|rime/i],
  [/easing|thinning/i, /decreased|thinner/],
  [/building|thickening/i, /increased|thicker/],
  [/sky visible/, /sky visible/],
  [/sky hidden/, /sky invisible/],
])(
  'a label that matches %s has a WMO definition that matches %s',
  (labelPattern, definitionPattern) => {
    expectAllToMatch(
      DEFINITIONS.filter(({ code }) => labelPattern.test(labels[code])),
      definitionPattern,
    );
  },
);

test.each([
  ['haze', /haze|smoke|dust/i],
  ['wind', /squall|dust/i],
  ['funnel', /funnel/i],
  ['fog', /fog|mist/i],
  ['drizzle', /drizzle/i],
  ['rain', /rain|precipitation/i],
  ['snow', /snow|diamond dust/i],
  ['hail', /hail|ice pellets/i],
  ['thunder', /thunder/i],
])('a code with the %s icon has a WMO definition that matches %s', (kind, definitionPattern) => {
  expectAllToMatch(
    DEFINITIONS.filter(({ code }) => getWeatherKind(code) === kind),
    definitionPattern,
  );
});
