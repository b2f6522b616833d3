import { isFetchOutdated, mergeForecast, setDraftPosition } from '@seasick/core/logbook';

import { BLANK_DRAFT, FETCHED_DRAFT, FORECAST, REQUEST, typeField } from './drafts';

const NULL_WAVES = { waveHeightM: null, wavePeriodS: null, waveFromDeg: null };

function mergeChanges(draft, changes, request = REQUEST) {
  return mergeForecast(draft, { ...FORECAST, ...changes }, request);
}

function getFieldState(draft, key) {
  return { value: draft.inputs[key].value, isFetched: draft.fetchedFields.includes(key) };
}

describe('mergeForecast', () => {
  test.each([
    ['fills and tags a blank field', BLANK_DRAFT, { value: 9, isFetched: true }],
    ['refreshes a fetched field', FETCHED_DRAFT, { value: 9, isFetched: true }],
    [
      'refills a cleared field',
      typeField(FETCHED_DRAFT, 'windSpeedMs', ' '),
      { value: 9, isFetched: true },
    ],
    [
      'keeps a typed zero',
      typeField(FETCHED_DRAFT, 'windSpeedMs', '0'),
      { value: 0, isFetched: false },
    ],
    [
      'keeps invalid text',
      typeField(BLANK_DRAFT, 'windSpeedMs', '1.2.3'),
      { value: null, isFetched: false },
    ],
  ])('%s', (_, draft, expected) => {
    expect(getFieldState(mergeChanges(draft, { windSpeedMs: 9 }), 'windSpeedMs')).toEqual(expected);
  });

  test('tags a fetched zero', () => {
    const draft = mergeChanges(BLANK_DRAFT, { wmoCode: 0 });
    expect(getFieldState(draft, 'wmoCode')).toEqual({ value: 0, isFetched: true });
  });

  test.each([
    ['null waves', NULL_WAVES],
    ['a period of 0', { waveHeightM: 0, wavePeriodS: 0 }],
  ])('leaves the waves blank and untagged for %s', (_, waves) => {
    const draft = mergeChanges(FETCHED_DRAFT, waves);
    expect(getFieldState(draft, 'waveHeightM')).toEqual({ value: null, isFetched: false });
    expect(getFieldState(draft, 'windSpeedMs')).toEqual({ value: 6.2, isFetched: true });
  });

  describe('after a failure of the wave provider', () => {
    const time = '2027-07-01T09:00:00.000Z';
    const draft = mergeChanges(
      { ...FETCHED_DRAFT, time },
      { ...NULL_WAVES, unavailable: ['marine'] },
      { ...REQUEST, time },
    );

    test('keeps the earlier waves', () => {
      expect(getFieldState(draft, 'waveHeightM')).toEqual({ value: 1.2, isFetched: true });
    });

    test('still reports them as fetched for another time', () => {
      expect(isFetchOutdated(draft)).toBe(true);
    });
  });
});

describe('isFetchOutdated', () => {
  test.each([
    ['2027-07-01T06:00:00.000Z', false],
    ['2027-07-01T06:01:00.000Z', true],
    ['2027-07-01T03:59:00.000Z', true],
  ])('for a fetch at 05:00 and an entry at %s is %s', (time, expected) => {
    expect(isFetchOutdated({ ...FETCHED_DRAFT, time })).toBe(expected);
  });

  // One degree of latitude is 111 km.
  test.each([
    [0.04, false],
    [0.05, true],
  ])('after a move of %s° north is %s', (offsetDeg, expected) => {
    const draft = setDraftPosition(FETCHED_DRAFT, {
      lat: REQUEST.lat + offsetDeg,
      lon: REQUEST.lon,
    });
    expect(isFetchOutdated(draft)).toBe(expected);
  });

  test('is false after a move of 4.26 km across longitude 180', () => {
    const draft = mergeChanges(BLANK_DRAFT, {}, { ...REQUEST, lat: -16.8, lon: 179.98 });
    expect(isFetchOutdated(setDraftPosition(draft, { lat: -16.8, lon: -179.98 }))).toBe(false);
  });
});
