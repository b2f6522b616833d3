import {
  GINGER_DOSAGE,
  MEDICINE_DOSAGES,
} from '../../../apps/mobile/src/features/guide/medicines/dosages';
import { guide } from '../../../apps/mobile/src/i18n/catalogs/en.json';

function listAmountNames(text) {
  const matches = JSON.stringify(text).matchAll(/(\w+)\}\}/g);
  return [...new Set([...matches].map(([, name]) => name))].sort();
}

test.each(Object.keys(guide.medicines))(
  'the %s card uses exactly its own amounts',
  (medicineId) => {
    expect(listAmountNames(guide.medicines[medicineId])).toEqual(
      Object.keys(MEDICINE_DOSAGES[medicineId]).sort(),
    );
  },
);

test('the remedies article uses exactly the ginger amounts', () => {
  expect(listAmountNames(guide.prevent.remedies)).toEqual(Object.keys(GINGER_DOSAGE).sort());
});

test('the catalogue holds no literal dose', () => {
  expect(JSON.stringify(guide)).not.toMatch(/\d\s*(mg|g|µg|mcg|\w*grams?)\b/);
});

test('the hyoscine dose is the same in mg and in micrograms', () => {
  const { dose, doseMicrograms } = MEDICINE_DOSAGES.hyoscineTablets;
  expect(dose).toEqual({ value: doseMicrograms.value / 1000, unit: 'mg' });
});

// The counts are those of the product labels.
test.each([
  ['dimenhydrinate', 3],
  ['meclizine', 2],
  ['cyclizine', 3],
  ['promethazineHydrochloride', 2],
  ['promethazineTeoclate', 1],
  ['hyoscineTablets', 3],
])('the daily limit of %s is %i times its dose', (medicineId, doseCount) => {
  const { dose, dailyLimit } = MEDICINE_DOSAGES[medicineId];
  expect(dailyLimit).toEqual({ value: expect.closeTo(doseCount * dose.value), unit: dose.unit });
});
