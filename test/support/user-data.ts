import {
  createPrediction,
  DEFAULT_BOAT,
  DEFAULT_SETTINGS,
  MINUTE_MS,
  WEATHER_KEYS,
} from '@seasick/core';
import type { Forecast } from '@seasick/core/api';
import { serializeBackup, type UserData } from '@seasick/core/backup';

import { buildLogEntry, buildTrip } from './logbook-records';

const TIME = '2027-07-01T05:00:00.000Z';
const COWES = { lat: 50.77, lon: -1.3, placeName: 'Cowes', country: 'GB' };
const MID_CHANNEL = { lat: 50.1, lon: -1.5, placeName: null, country: null };

export const OPEN_METEO_ORIGIN = {
  lat: COWES.lat,
  lon: COWES.lon,
  time: TIME,
  credit: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
};

const FORECAST: Forecast = {
  time: '2027-07-01T05:00:00Z',
  waveHeightM: 1.2,
  wavePeriodS: 7,
  waveFromDeg: 250,
  windSpeedMs: 6.2,
  windGustMs: null,
  windFromDeg: 245,
  seaTempC: 14.1,
  airTempC: 17.2,
  pressureHpa: 1013.2,
  cloudCoverPct: 60,
  wmoCode: 2,
  credit: OPEN_METEO_ORIGIN.credit,
  fetchedAt: TIME,
  waveCell: null,
  unavailable: [],
};

export function buildUserData(overrides: Partial<UserData> = {}): UserData {
  return {
    settings: null,
    boat: null,
    predictions: [],
    measurements: [],
    trips: [],
    logEntries: [],
    passages: [],
    recentSpots: [],
    ...overrides,
  };
}

/** At least one record of every kind. */
export const COMPLETE_USER_DATA: UserData = {
  settings: { ...DEFAULT_SETTINGS, units: 'imperial', updatedAt: TIME },
  boat: { type: 'catamaran', lengthM: 11.6, speedKn: 7, headingDeg: 90, updatedAt: TIME },
  predictions: [
    createPrediction(
      {
        waveHeightM: 1.2,
        wavePeriodS: 8,
        waveFromDeg: 250,
        targetTime: TIME,
        spot: COWES,
        boat: DEFAULT_BOAT,
        forecast: FORECAST,
        fetchedFields: ['waveHeightM'],
      },
      'prediction-1',
      Date.parse(TIME),
    ),
  ],
  measurements: [
    {
      id: 'measurement-1',
      startedAt: TIME,
      durationS: 30,
      sampleRateHz: 50,
      rmsAccelMs2: 0.71,
      peakG: 0.1,
      sickeningRmsMs2: 0.7,
      isMostlyVibration: false,
      seaState: 'rough',
      feeling: 'uneasy',
      adviceKey: 'rough.uneasy',
    },
  ],
  trips: [buildTrip()],
  logEntries: [buildLogEntry({ measurementId: 'measurement-1', notes: 'Reefed off Egypt Point' })],
  passages: [
    {
      id: 'passage-1',
      name: 'Channel',
      waypoints: [COWES, MID_CHANNEL],
      stayH: 0,
      createdAt: TIME,
      updatedAt: TIME,
    },
  ],
  recentSpots: [COWES, MID_CHANNEL].map((spot) => ({ ...spot, usedAt: TIME })),
};

export function buildBackupFile(data: Partial<UserData>) {
  return serializeBackup({ createdAt: TIME, data: buildUserData(data) });
}

/** Half-hourly entries of `buildTrip()`, with fetched weather that varies from one to the next. */
export function buildVoyageEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => {
    const time = new Date(Date.parse(TIME) + index * 30 * MINUTE_MS).toISOString();
    return buildLogEntry({
      id: `entry-${index}`,
      time,
      lat: 50 + Math.sin(index / 90),
      lon: -2 + Math.cos(index / 70),
      waveHeightM: (index % 311) / 100,
      wavePeriodS: 4 + (index % 17) / 2,
      waveFromDeg: (index * 7) % 360,
      windSpeedMs: (index % 151) / 10,
      windGustMs: (index % 151) / 7,
      windFromDeg: (index * 11) % 360,
      seaTempC: 12 + (index % 61) / 10,
      airTempC: 9 + (index % 131) / 10,
      pressureHpa: 990 + (index % 401) / 10,
      cloudCoverPct: index % 101,
      wmoCode: index % 4,
      headingDeg: (index * 13) % 360,
      speedKn: (index % 83) / 10,
      fetchedFields: [...WEATHER_KEYS],
      fetchOrigin: { ...OPEN_METEO_ORIGIN, time },
      notes: index % 3 === 0 ? `Watch change ${index / 3 + 1}, all well` : '',
    });
  });
}
