import { INITIAL_SEA_FORM, reduceSeaForm } from '../../apps/mobile/src/features/predict/sea-form';
import { buildForecast, NO_WAVES } from '../support/outlooks';

const SPOT = { lat: 50.5, lon: -1.5, placeName: null, country: null };
const FIRST = { spot: SPOT, timeMs: 0, isPick: true };
const SECOND = { spot: SPOT, timeMs: 3_600_000, isPick: false };
const TYPE_HEIGHT = { type: 'edited', waves: { waveHeightM: { value: 2.5 } } };

const sendRequest = (request) => ({ type: 'requested', request });
const receiveForecast = (request, overrides) => ({
  type: 'received',
  request,
  forecast: buildForecast(overrides),
});
const applyActions = (...actions) => actions.reduce(reduceSeaForm, INITIAL_SEA_FORM);
const getValues = (form) => Object.values(form.waves).map(({ value }) => value);

test('the latest request wins when the first reply arrives last', () => {
  const form = applyActions(
    sendRequest(FIRST),
    sendRequest(SECOND),
    receiveForecast(SECOND, { waveHeightM: 2 }),
    receiveForecast(FIRST),
  );
  expect(getValues(form)).toEqual([2, 8, 0]);
});

test('a late failure of an earlier request is ignored', () => {
  const form = applyActions(sendRequest(FIRST), sendRequest(SECOND), receiveForecast(SECOND), {
    type: 'failed',
    request: FIRST,
    failure: 'offline',
  });
  expect(form.status).toBe('ready');
});

test('old values do not stand under a new time', () => {
  const form = applyActions(sendRequest(FIRST), receiveForecast(FIRST), sendRequest(SECOND));
  expect(getValues(form)).toEqual([null, null, null]);
  expect(form.forecast).toBeNull();
});

test('a value typed while the forecast is loading is kept', () => {
  const form = applyActions(sendRequest(FIRST), TYPE_HEIGHT, receiveForecast(FIRST));
  expect(getValues(form)).toEqual([2.5, 8, 0]);
  expect(form.fetchedFields).toEqual(['wavePeriodS', 'waveFromDeg']);
});

test('choosing the saved forecast after a failure replaces a typed value', () => {
  const form = applyActions(
    sendRequest(FIRST),
    { type: 'failed', request: FIRST, failure: 'offline' },
    TYPE_HEIGHT,
    receiveForecast(FIRST),
  );
  expect(getValues(form)).toEqual([1, 8, 0]);
});

test('a fetched direction of 360 becomes 0', () => {
  expect(
    getValues(applyActions(sendRequest(FIRST), receiveForecast(FIRST, { waveFromDeg: 360 }))),
  ).toEqual([1, 8, 0]);
});

test.each([
  ['null waves', NO_WAVES, 'noWaves'],
  ['height 0 with period 0', { waveHeightM: 0, wavePeriodS: 0 }, 'noWaves'],
  ['a failed marine call', { ...NO_WAVES, unavailable: ['marine'] }, 'unavailable'],
])('%s leaves the waves blank and untagged, and keeps the wind', (_, overrides, status) => {
  const form = applyActions(sendRequest(FIRST), receiveForecast(FIRST, overrides));
  expect(getValues(form)).toEqual([null, null, null]);
  expect(form).toMatchObject({ status, fetchedFields: [], forecast: { windSpeedMs: 6.2 } });
});
