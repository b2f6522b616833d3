import {
  getDisplayRange,
  getDisplayUnit,
  getInputDecimals,
  LOG_FIELDS,
  parseFieldText,
  PREDICT_FIELDS,
  roundTo,
  stepFieldInput,
  validateFieldInput,
  WIND_UNITS,
} from '@seasick/core';

const METRIC = { units: 'metric', windUnit: 'kn' };
const IMPERIAL = { units: 'imperial', windUnit: 'mph' };

function validateText(field, text, preferences = METRIC) {
  return validateFieldInput(field, parseFieldText(field, text, preferences));
}

test.each([
  ['waveHeightM', '', null],
  ['waveHeightM', '15', null],
  ['waveHeightM', '15.01', 'outOfRange'],
  ['waveHeightM', '-1', 'outOfRange'],
  ['waveHeightM', '1.2.3', 'notANumber'],
  ['wavePeriodS', '1.9', 'outOfRange'],
  ['headingDeg', '360', 'fullCircle'],
  ['headingDeg', '22.5', 'notAnInteger'],
])('%s typed as %j gives the error %s', (key, text, expectedError) => {
  expect(validateText(PREDICT_FIELDS[key], text)).toBe(expectedError);
});

test('the imperial limits show as 49 ft of wave and 13 to 131 ft of boat', () => {
  expect(getDisplayRange(PREDICT_FIELDS.waveHeightM, IMPERIAL)).toEqual({ min: 0, max: 49 });
  expect(getDisplayRange(PREDICT_FIELDS.lengthM, IMPERIAL)).toEqual({ min: 13, max: 131 });
});

test.each(WIND_UNITS)('every displayed imperial limit is accepted, with wind in %s', (windUnit) => {
  const preferences = { units: 'imperial', windUnit };
  for (const field of [...Object.values(PREDICT_FIELDS), ...Object.values(LOG_FIELDS)]) {
    const limits = Object.values(getDisplayRange(field, preferences));
    expect(limits.map((limit) => validateText(field, String(limit), preferences))).toEqual([
      null,
      null,
    ]);
  }
});

test('a fetched value outside the range is an error and is not clamped', () => {
  expect(validateFieldInput(PREDICT_FIELDS.wavePeriodS, { value: 1.6 })).toBe('outOfRange');
});

test.each([
  ['waveHeightM', 0.2, 1, 0.3],
  ['waveHeightM', 1.24, -1, 1.2],
  ['waveHeightM', 15, 1, 15],
  ['wavePeriodS', null, 1, 2],
  ['headingDeg', 0, -1, 345],
  ['headingDeg', 350, 1, 0],
])('%s steps from %s by %d to %d', (key, value, sign, expected) => {
  expect(stepFieldInput(PREDICT_FIELDS[key], { value }, sign, METRIC)).toEqual({ value: expected });
});

test('an imperial height steps in half feet', () => {
  // 1 m is 3.3 ft, and 3.5 ft is 1.0668 m.
  expect(stepFieldInput(PREDICT_FIELDS.waveHeightM, { value: 1 }, 1, IMPERIAL).value).toBeCloseTo(
    1.0668,
    9,
  );
});

describe('getInputDecimals', () => {
  function getDisplayValue(key, storedValue, preferences) {
    const unit = getDisplayUnit(LOG_FIELDS[key].quantity, preferences);
    return roundTo(unit.fromStored(storedValue), getInputDecimals(storedValue, unit));
  }

  test.each([
    ['windSpeedMs', '22,5', 22.5, METRIC],
    ['pressureHpa', '1013,25', 1013.25, METRIC],
    ['waveHeightM', '2.75', 2.75, IMPERIAL],
  ])('%s typed as %s reopens as %d', (key, text, expected, preferences) => {
    const { value } = parseFieldText(LOG_FIELDS[key], text, preferences);
    expect(getDisplayValue(key, value, preferences)).toBe(expected);
  });

  test.each([
    ['windSpeedMs', 6.2, 12, METRIC],
    ['waveHeightM', 0.4, 1.3, IMPERIAL],
  ])('%s of %d from another unit is rounded to %d', (key, storedValue, expected, preferences) => {
    expect(getDisplayValue(key, storedValue, preferences)).toBe(expected);
  });
});
