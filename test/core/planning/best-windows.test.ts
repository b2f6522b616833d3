import { DEFAULT_BOAT, findHazards, getPositionKey, HOUR_MS } from '@seasick/core';
import {
  createSpotItinerary,
  findBestWindows,
  isExpired,
  listWeekHours,
  rateDepartures,
} from '@seasick/core/planning';
import fc from 'fast-check';

import { buildOutlook, NO_WAVES } from '../../support/outlooks';
import { arbitraryBoat, arbitrarySea } from '../../support/sea-arbitraries';

const GREENWICH = { lat: 51.48, lon: 0 };
const SVALBARD = { lat: 78.2, lon: 15.6 };
const MIDSUMMER_MS = Date.parse('2027-06-21T00:00Z');
const MIDWINTER_MS = Date.parse('2027-12-21T00:00Z');

function rateTrips(outlook, { position = GREENWICH, durationH = 2, boat = DEFAULT_BOAT } = {}) {
  const startMs = Date.parse(outlook.fetchedAt);
  const timesMs = Array.from({ length: 48 }, (_, index) => startMs + index * HOUR_MS);
  const stages = createSpotItinerary(position, boat.headingDeg, durationH);
  return rateDepartures(stages, { [getPositionKey(position)]: outlook }, boat, timesMs);
}

function buildHeights(heightByHour) {
  return buildOutlook(MIDSUMMER_MS, (hour) => ({ waveHeightM: heightByHour[hour] ?? 2 }));
}

function findBestHour(outlook, allowsNight = false) {
  return (findBestWindows(rateTrips(outlook), allowsNight)[0].timeMs - MIDSUMMER_MS) / HOUR_MS;
}

test('a window is judged by its worst hour, not its mean', () => {
  expect(findBestHour(buildHeights({ 8: 0.1, 9: 1.2, 10: 0.1, 14: 1, 15: 1, 16: 1 }))).toBe(14);
});

test.each([
  [false, 10],
  [true, 0],
])('when night is allowed (%s), the best hour is %d', (allowsNight, expectedHour) => {
  expect(
    findBestHour(buildHeights({ 0: 0.2, 1: 0.2, 2: 0.2, 10: 1, 11: 1, 12: 1 }), allowsNight),
  ).toBe(expectedHour);
});

test('midsummer daylight at Greenwich, 03:43 to 20:21 UTC, covers the hours 4 to 20', () => {
  const hours = rateTrips(buildOutlook(MIDSUMMER_MS), { durationH: 0 }).slice(0, 24);
  expect(hours.findIndex(({ isDaylight }) => isDaylight)).toBe(4);
  expect(hours.findLastIndex(({ isDaylight }) => isDaylight)).toBe(20);
});

test('in polar day, midnight is daylight', () => {
  expect(
    findBestWindows(rateTrips(buildOutlook(MIDSUMMER_MS), { position: SVALBARD }), false)[0].timeMs,
  ).toBe(MIDSUMMER_MS);
});

test('in polar night there is a window only when night is allowed', () => {
  const trips = rateTrips(buildOutlook(MIDWINTER_MS), { position: SVALBARD });
  expect(findBestWindows(trips, false)).toEqual([]);
  expect(findBestWindows(trips, true)).toHaveLength(3);
});

test('alternatives are at least 12 hours apart', () => {
  const windows = findBestWindows(rateTrips(buildOutlook(MIDSUMMER_MS)), true);
  expect(windows.map(({ timeMs }) => (timeMs - MIDSUMMER_MS) / HOUR_MS)).toEqual([0, 12, 24]);
});

describe('a calm window with a gap in it', () => {
  const createOutlook = () => buildHeights({ 8: 0.1, 9: 0.1, 10: 0.1, 14: 1, 15: 1, 16: 1 });

  test('loses when the hour has no waves', () => {
    const outlook = createOutlook();
    Object.assign(outlook.hours[9], NO_WAVES);
    expect(findBestHour(outlook)).toBe(14);
  });

  test('loses when the hour is missing', () => {
    const outlook = createOutlook();
    outlook.hours.splice(9, 1);
    expect(findBestHour(outlook)).toBe(14);
  });
});

test.each([
  ['rough', { waveHeightM: 1.6, wavePeriodS: 5 }],
  ['calm but foggy', { waveHeightM: 0.1, wmoCode: 45 }],
  ['without wave data', NO_WAVES],
])('a week that is %s has no good window', (_, overrides) => {
  expect(findBestWindows(rateTrips(buildOutlook(MIDSUMMER_MS, () => overrides)), true)).toEqual([]);
});

test('no hour of a best window carries a hazard', () => {
  const arbitrarySeas = fc.array(arbitrarySea, { minLength: 13, maxLength: 13 });
  fc.assert(
    fc.property(arbitrarySeas, arbitraryBoat, (seas, boat) => {
      const outlook = buildOutlook(MIDSUMMER_MS, (hour) => seas[Math.floor(hour / 4)], 52);
      const windows = findBestWindows(rateTrips(outlook, { boat }), true);
      fc.pre(windows.length > 0);
      const startHours = windows.map(({ timeMs }) => (timeMs - MIDSUMMER_MS) / HOUR_MS);
      const windowHours = startHours.flatMap((hour) => outlook.hours.slice(hour, hour + 3));
      expect(windowHours.flatMap((sea) => findHazards(sea, boat))).toEqual([]);
    }),
  );
});

test('the week starts at the current hour', () => {
  expect(listWeekHours(Date.parse('2027-06-21T14:40Z'))[0]).toBe(Date.parse('2027-06-21T14:00Z'));
});

test.each([
  [168.9, false],
  [169, true],
])('%d hours after its start, an outlook has expired: %s', (elapsedH, expected) => {
  expect(isExpired(buildOutlook(MIDSUMMER_MS), MIDSUMMER_MS + elapsedH * HOUR_MS)).toBe(expected);
});
