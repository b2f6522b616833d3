import {
  createBlankDraft,
  createDraftFromPrediction,
  findInvalidKeys,
  mergeForecast,
  setDraftPositionText,
  validateTripName,
} from '@seasick/core/logbook';

import { COMPLETE_USER_DATA } from '../../support/user-data';
import { BLANK_DRAFT, FORECAST, REQUEST, typeField } from './drafts';

const IDS = { id: 'entry-1', tripId: 'trip-1' };

describe('validation', () => {
  test('a new draft lacks only its position', () => {
    expect(findInvalidKeys(createBlankDraft(IDS, 0))).toEqual(['position']);
  });

  test.each(['', '91, 0', '0, 181', '37 65.0 N 25 E'])('refuses the position "%s"', (text) => {
    expect(findInvalidKeys(setDraftPositionText(BLANK_DRAFT, text))).toEqual(['position']);
  });

  test.each([
    ['waveHeightM', '30', '30.1'],
    ['wavePeriodS', '0', '-1'],
    ['windSpeedMs', '100', '101'],
    ['windFromDeg', '359', '360'],
    ['seaTempC', '-3', '-3.1'],
    ['airTempC', '60', '61'],
    ['pressureHpa', '850', '849'],
    ['cloudCoverPct', '100', '101'],
    ['wmoCode', '99', '100'],
  ])('%s accepts %s and refuses %s', (key, validText, invalidText) => {
    expect(findInvalidKeys(typeField(BLANK_DRAFT, key, validText))).toEqual([]);
    expect(findInvalidKeys(typeField(BLANK_DRAFT, key, invalidText))).toEqual([key]);
  });

  test.each([
    [10_000, []],
    [10_001, ['notes']],
  ])('notes of %i characters give %j', (length, expected) => {
    expect(findInvalidKeys({ ...BLANK_DRAFT, notes: 'a'.repeat(length) })).toEqual(expected);
  });

  test.each([
    [0, 'blank'],
    [1, null],
    [60, null],
    [61, 'tooLong'],
  ])('a trip name of %i characters gives %s', (length, expected) => {
    expect(validateTripName('a'.repeat(length))).toBe(expected);
  });
});

test('a typed position discards the previous place name', () => {
  expect(setDraftPositionText(BLANK_DRAFT, '50 30.0 N 000 30.0 W')).toMatchObject({
    position: { lat: 50.5, lon: -0.5 },
    place: null,
  });
});

describe('a draft from a prediction', () => {
  // Its wave height is fetched, and its period was changed from 7 s to 8 s.
  const [prediction] = COMPLETE_USER_DATA.predictions;
  const draft = createDraftFromPrediction(IDS, prediction);

  test('holds all that the prediction knows', () => {
    expect(draft).toMatchObject({
      time: '2027-07-01T05:00:00.000Z',
      position: { lat: 50.77, lon: -1.3 },
      place: { placeName: 'Cowes', country: 'GB' },
      inputs: {
        wavePeriodS: { value: 8 },
        windSpeedMs: { value: 6.2 },
        headingDeg: { value: 0 },
        speedKn: { value: 0 },
      },
      fetchOrigin: { credit: { name: 'Open-Meteo.com' } },
      isForecast: true,
      score: prediction.score,
    });
  });

  test('tags only the waves that were not edited', () => {
    expect(draft.fetchedFields.filter((key) => key.startsWith('wave'))).toEqual(['waveHeightM']);
  });

  test('leaves the period and direction of a flat calm blank', () => {
    const flatCalm = { ...prediction, waveHeightM: 0, wavePeriodS: 0, waveFromDeg: 0 };
    expect(createDraftFromPrediction(IDS, flatCalm).inputs).toMatchObject({
      waveHeightM: { value: 0 },
      wavePeriodS: { value: null },
      waveFromDeg: { value: null },
    });
  });

  test('keeps its score when the wind is edited', () => {
    expect(typeField(draft, 'windSpeedMs', '9').score).toBe(prediction.score);
  });

  test('loses its score when the heading is edited', () => {
    expect(typeField(draft, 'headingDeg', '90').score).toBeNull();
  });

  test('loses its score when a fetch changes the waves', () => {
    expect(mergeForecast(draft, { ...FORECAST, waveHeightM: 3 }, REQUEST).score).toBeNull();
  });
});
