import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

import * as Sentry from '@sentry/react-native';
import { createFetch } from 'ofetch';
import { NativeModules, Platform } from 'react-native';

import { saveLogEntry } from '../../apps/mobile/src/data/log-entry-repository';
import { startErrorReporting } from '../../apps/mobile/src/device/error-reporting';
import { createForecastApi } from '../../apps/mobile/src/device/forecast-api';
import { exportTrip } from '../../apps/mobile/src/features/export/export-trip';
import { createFormatter } from '../../apps/mobile/src/i18n/formatter';
import { buildLogEntry, buildTrip } from '../support/logbook-records';
import { parseEnvelopeItems, startSentrySink } from '../support/sentry-sink';
import { openTestDatabase } from '../support/sqlite';
import { loadTranslator } from '../support/translator';

// The native module is present, as on a phone, so that only our options keep it from starting.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = { initNativeSdk: jest.fn() };
  return reactNative;
});

const TRIP = buildTrip({ name: 'Honeymoon' });
const ENTRY = buildLogEntry({
  lat: 50.7612,
  lon: -1.2934,
  placeName: 'Cowes',
  notes: 'Gwendolyn was sick\n    at anchor (Newtown 12:30:45)\nmail harbour@Yarmouth/berth:4:2',
});
const PRIVATE_DATA_PATTERN = /\b50\.76|-1\.29|Cowes|Honeymoon|Gwendolyn|anchor|Newtown|Yarmouth/;

let sink, reportError, refusingOrigin;

beforeAll(async () => {
  // jest-expo's fetch has no network behind it, so Node's takes its place.
  globalThis.fetch = runInThisContext('fetch');
  ErrorUtils.setGlobalHandler(jest.fn());
  sink = await startSentrySink();
  const closedSink = await startSentrySink();
  closedSink.close();
  refusingOrigin = new URL(closedSink.dsn).origin;
  reportError = startErrorReporting(sink.dsn, {
    appIdentifier: 'com.example.seasickness',
    version: '1.2.0',
    buildNumber: '34',
  });
});

beforeEach(() => {
  sink.requests = [];
});

afterAll(() => sink.close());

async function flushItems() {
  await Sentry.flush();
  return sink.requests.flatMap(({ body }) => parseEnvelopeItems(body));
}

/** Reports `error`, and returns the one event that the sink receives. */
async function sendError(error) {
  reportError(error);
  const items = await flushItems();
  expect(items.map(({ type }) => type)).toEqual(['event']);
  return items[0].payload;
}

function getRejection(promise) {
  return promise.then(
    () => Promise.reject(new Error('Expected the promise to reject')),
    (error) => error,
  );
}

/** The entry's trip does not exist. */
async function causeSaveError() {
  return getRejection(saveLogEntry(await openTestDatabase(), ENTRY));
}

function causeHttpClientError() {
  const query = { lat: ENTRY.lat, lon: ENTRY.lon };
  return getRejection(createFetch({ fetch })(refusingOrigin, { query, retry: false }));
}

/** The output directory does not exist. */
async function causeExportError() {
  const database = await openTestDatabase();
  await saveLogEntry(database, ENTRY, TRIP);
  const { t } = loadTranslator('en');
  const preferences = { units: 'metric', windUnit: 'kn' };
  const formatter = createFormatter({ t, locale: 'en-GB', direction: 'ltr', preferences });
  const file = await exportTrip(database, TRIP, { t, formatter, nowMs: Date.now() });
  return getRejection(writeFile(path.join(tmpdir(), randomUUID(), file.name), file.bytes));
}

test.each([
  ['an HTTP request', causeHttpClientError],
  ['a save', causeSaveError],
  ['an export', causeExportError],
])('sends none of the user data in the error of %s', async (_name, causeError) => {
  const error = await causeError();
  expect(error.message).toMatch(PRIVATE_DATA_PATTERN);
  await sendError(error);
  expect(JSON.stringify(sink.requests)).not.toMatch(PRIVATE_DATA_PATTERN);
});

test('sends no coordinates after a failed forecast request', async () => {
  const api = createForecastApi({ baseUrl: refusingOrigin, fetch });
  await sendError(await getRejection(api.getForecast(ENTRY.lat, ENTRY.lon, ENTRY.time)));
  expect(JSON.stringify(sink.requests)).not.toMatch(PRIVATE_DATA_PATTERN);
});

test.each([
  ['a thrown string', ENTRY.notes],
  ['a thrown record', ENTRY],
  ['a record given as the cause', new Error('Rename failed', { cause: TRIP })],
  ["an error's own properties", Object.assign(new Error('Invalid trip'), TRIP)],
])('sends no user data from %s', async (_name, error) => {
  await sendError(error);
  expect(JSON.stringify(sink.requests)).not.toMatch(PRIVATE_DATA_PATTERN);
});

test('sends no breadcrumb, tag, context or user that other code has set', async () => {
  await Sentry.withScope((scope) => {
    scope.addBreadcrumb({ category: 'navigation', data: { to: `/result?lat=${ENTRY.lat}` } });
    scope.addBreadcrumb({ category: 'touch', message: TRIP.name });
    scope.setTag('place', ENTRY.placeName).setExtra('entry', ENTRY).setContext('trip', TRIP);
    scope.setUser({ username: 'Gwendolyn' }).setTransactionName(TRIP.name);
    return sendError(new Error('With a scope'));
  });
  expect(JSON.stringify(sink.requests)).not.toMatch(PRIVATE_DATA_PATTERN);
});

test('keeps the SQLite result code', async () => {
  const event = await sendError(await causeSaveError());
  expect(event.exception.values.map(({ value }) => value)).toContain('SQLITE_CONSTRAINT');
});

test("keeps the error's type and stack", async () => {
  function createRangeError() {
    return new RangeError('Invalid latitude');
  }
  const [exception] = (await sendError(createRangeError())).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1).function).toBe('createRangeError');
});

test('names the build and the system', async () => {
  expect(await sendError(new Error('Any error'))).toMatchObject({
    platform: 'javascript',
    release: 'com.example.seasickness@1.2.0+34',
    dist: '34',
    contexts: { os: { name: Platform.OS } },
  });
});

test("tells Sentry not to record the sender's IP address", async () => {
  const event = await sendError(new Error('From any address'));
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('reports an uncaught error as a crash', async () => {
  await ErrorUtils.getGlobalHandler()(new TypeError(TRIP.name), true);
  const [{ payload }] = await flushItems();
  expect(payload).toMatchObject({
    level: 'fatal',
    exception: { values: [{ value: '[redacted]', mechanism: { handled: false } }] },
  });
});

test('drops an event while Sentry is unreachable, and does not send it later', async () => {
  sink.isReachable = false;
  reportError(new RangeError('While unreachable'));
  await flushItems();
  sink.isReachable = true;
  const event = await sendError(new TypeError('Once reachable'));
  expect(event.exception.values[0].type).toBe('TypeError');
});

test('never starts the native SDK', () => {
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});
