import { FEELINGS, getMeasurementAdvice, SEA_STATES } from '@seasick/core';

import { measure } from '../../../apps/mobile/src/i18n/catalogs/en.json';

const CELLS = SEA_STATES.flatMap((seaState) =>
  FEELINGS.map((feeling) => ({ seaState, feeling, isMostlyVibration: false })),
);

test('each of the 24 cells has its own text', () => {
  const texts = CELLS.map(({ seaState, feeling }) => measure.advice[seaState][feeling]);
  expect(new Set(texts.filter(Boolean)).size).toBe(24);
});

test('only nauseous and sick link to Relief', () => {
  expect(CELLS.filter((cell) => getMeasurementAdvice(cell).linksToRelief)).toEqual(
    CELLS.filter(({ feeling }) => ['nauseous', 'sick'].includes(feeling)),
  );
});

test('warns of carbon monoxide when someone is sick in calm or slight motion', () => {
  const warnings = CELLS.map(getMeasurementAdvice).filter((cell) => cell.warnsOfCarbonMonoxide);
  expect(warnings.map(({ key }) => key)).toEqual(['calm.sick', 'slight.sick']);
});

test('warns of carbon monoxide when someone is sick and only vibration reads as rough', () => {
  expect(
    getMeasurementAdvice({ seaState: 'rough', feeling: 'sick', isMostlyVibration: true }),
  ).toMatchObject({ warnsOfCarbonMonoxide: true });
});
