import {
  createPrediction,
  DEFAULT_SETTINGS,
  HOUR_MS,
  WAVE_KEYS,
  WEATHER_KEYS,
} from '@seasick/core';

import { buildLogEntry, buildTrip } from '../../support/logbook-records';
import { buildForecast, buildWeather } from '../../support/outlooks';
import { COMPLETE_USER_DATA, OPEN_METEO_ORIGIN } from '../../support/user-data';

export const START_TIME = '2027-07-01T07:10:00.000Z';

const BOAT = { type: 'monohull', lengthM: 11, speedKn: 6, headingDeg: 190 };
const NEEDLES = { lat: 50.64, lon: -1.62, placeName: 'Totland', country: 'GB' };
const CHERBOURG = { lat: 49.68, lon: -1.62, placeName: 'Cherbourg', country: 'FR' };
const TRACK = [
  { lat: 50.77, lon: -1.3, placeName: 'Cowes', country: 'GB' },
  NEEDLES,
  { lat: 50.3, lon: -1.85, placeName: null, country: null },
  { lat: 49.98, lon: -1.5, placeName: null, country: null },
  CHERBOURG,
];

function buildPrediction(id, overrides) {
  const forecast = buildForecast({
    ...overrides,
    fetchedAt: START_TIME,
    credit: OPEN_METEO_ORIGIN.credit,
  });
  const { waveHeightM, wavePeriodS, waveFromDeg } = forecast;
  const input = {
    waveHeightM,
    wavePeriodS,
    waveFromDeg,
    forecast,
    boat: BOAT,
    spot: NEEDLES,
    targetTime: START_TIME,
    fetchedFields: WAVE_KEYS,
  };
  return createPrediction(input, id, Date.parse(START_TIME));
}

function buildTrackEntry(spot, index) {
  const time = new Date(Date.parse('2027-06-26T04:00Z') + 3 * index * HOUR_MS).toISOString();
  return buildLogEntry({
    ...spot,
    ...buildWeather({
      waveHeightM: [0.3, 0.9, 1.6, 1.9, 1.1][index],
      windSpeedMs: [4, 6, 9, 11, 7][index],
      windGustMs: 13,
      pressureHpa: 1018 - 2 * index,
      wmoCode: [0, 2, 3, 81, 1][index],
    }),
    id: `entry-${index}`,
    time,
    fetchedFields: WEATHER_KEYS,
    fetchOrigin: { ...OPEN_METEO_ORIGIN, lat: spot.lat, lon: spot.lon, time },
    ...(index === 1 && { isForecast: true, score: 7.4 }),
    ...(index === 3 && { measurementId: 'measurement-1', notes: 'Second reef in.' }),
  });
}

/** Enough stored data to fill every screen. */
export function buildSampleData(language) {
  return {
    settings: { ...DEFAULT_SETTINGS, units: 'metric', language, updatedAt: START_TIME },
    boat: { ...BOAT, updatedAt: START_TIME },
    predictions: [
      buildPrediction('ordinary', { waveHeightM: 1.3, wavePeriodS: 7, waveFromDeg: 225 }),
      buildPrediction('dangerous', {
        waveHeightM: 8,
        wavePeriodS: 12,
        waveFromDeg: 10,
        windSpeedMs: 22,
        windGustMs: 30,
        wmoCode: 95,
      }),
    ],
    measurements: COMPLETE_USER_DATA.measurements,
    trips: [buildTrip({ name: 'Cowes to Cherbourg' })],
    logEntries: TRACK.map(buildTrackEntry),
    passages: [
      {
        ...COMPLETE_USER_DATA.passages[0],
        name: 'Channel crossing',
        waypoints: [NEEDLES, CHERBOURG],
        stayH: 12,
      },
    ],
  };
}
