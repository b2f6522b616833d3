import {
  BOAT_TYPES,
  createPrediction,
  FEELINGS,
  GUIDE_FONT_STEPS,
  LANGUAGE_SETTINGS,
  PREDICT_FIELDS,
  SEA_STATES,
  THEME_SETTINGS,
  TRIP_DURATIONS_H,
  UNIT_SYSTEMS,
  WAVE_KEYS,
  WIND_UNITS,
} from '@seasick/core';
import { STAY_DURATIONS_H, WAYPOINT_COUNT } from '@seasick/core/planning';
import fc from 'fast-check';

import { tripArbitrary, tripWithEntriesArbitrary } from './logbook-records';
import { COMPLETE_USER_DATA } from './user-data';

const createRecord = (shape) => fc.record(shape, { noNullPrototype: true });
const createCollection = (arbitrary, selector = ({ id }) => id) =>
  fc.uniqueArray(arbitrary, { selector, maxLength: 3 });
const createValue = ({ min, max, isInteger }) =>
  isInteger
    ? fc.integer({ min, max })
    : fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const time = tripArbitrary.map(({ createdAt }) => createdAt);
const name = tripArbitrary.map((trip) => trip.name);
const magnitude = createValue({ min: 0, max: 40 });

const spotShape = {
  lat: createValue({ min: -90, max: 90 }),
  lon: createValue({ min: -180, max: 180 }),
  placeName: fc.option(name),
  country: fc.constantFrom('NO', null),
};

const boatShape = {
  type: fc.constantFrom(...BOAT_TYPES),
  lengthM: createValue(PREDICT_FIELDS.lengthM),
  speedKn: createValue(PREDICT_FIELDS.speedKn),
  headingDeg: createValue(PREDICT_FIELDS.headingDeg),
};

const settings = createRecord({
  language: fc.constantFrom(...LANGUAGE_SETTINGS),
  units: fc.constantFrom(...UNIT_SYSTEMS),
  windUnit: fc.constantFrom(...WIND_UNITS),
  theme: fc.constantFrom(...THEME_SETTINGS),
  guideFontStep: fc.integer(GUIDE_FONT_STEPS),
  tripDurationH: fc.constantFrom(...TRIP_DURATIONS_H),
  allowsNight: fc.boolean(),
  updatedAt: time,
});

const predictionInput = createRecord({
  waveHeightM: createValue(PREDICT_FIELDS.waveHeightM),
  wavePeriodS: createValue(PREDICT_FIELDS.wavePeriodS),
  waveFromDeg: createValue(PREDICT_FIELDS.waveFromDeg),
  targetTime: time,
  spot: fc.option(createRecord(spotShape)),
  boat: createRecord(boatShape),
  forecast: fc.constantFrom(COMPLETE_USER_DATA.predictions[0].forecast, null),
  fetchedFields: fc.subarray([...WAVE_KEYS]),
});
const flatCalmInput = predictionInput.map((input) => ({
  ...input,
  waveHeightM: 0,
  wavePeriodS: 0,
}));

const prediction = fc
  .tuple(fc.oneof(predictionInput, flatCalmInput), fc.uuid(), time)
  .map(([input, id, createdAt]) => createPrediction(input, id, Date.parse(createdAt)));

const measurement = createRecord({
  id: fc.uuid(),
  startedAt: time,
  durationS: magnitude,
  sampleRateHz: fc.integer({ min: 1, max: 50 }),
  rmsAccelMs2: magnitude,
  peakG: magnitude,
  sickeningRmsMs2: magnitude,
  isMostlyVibration: fc.boolean(),
  seaState: fc.constantFrom(...SEA_STATES),
  feeling: fc.constantFrom(...FEELINGS),
  adviceKey: name,
});

const passage = createRecord({
  id: fc.uuid(),
  name,
  waypoints: fc.array(createRecord(spotShape), {
    minLength: WAYPOINT_COUNT.min,
    maxLength: WAYPOINT_COUNT.max,
  }),
  stayH: fc.constantFrom(null, ...STAY_DURATIONS_H),
  createdAt: time,
  updatedAt: time,
});

export const userDataArbitrary = createRecord({
  settings: fc.option(settings),
  boat: fc.option(createRecord({ ...boatShape, updatedAt: time })),
  predictions: createCollection(prediction),
  measurements: createCollection(measurement),
  logbook: createCollection(tripWithEntriesArbitrary, ({ trip }) => trip.id),
  passages: createCollection(passage),
  // Whole degrees apart, because saving a recent spot replaces its near neighbours.
  recentSpots: createCollection(
    createRecord({ ...spotShape, lat: fc.integer({ min: -90, max: 90 }), usedAt: time }),
    ({ lat }) => lat,
  ),
}).map(({ logbook, ...data }) => ({
  ...data,
  trips: logbook.map(({ trip }) => trip),
  logEntries: logbook
    .flatMap(({ entries }) => entries)
    .map((entry, index) => ({
      ...entry,
      id: `entry-${index}`,
      measurementId: data.measurements[index]?.id ?? null,
    })),
}));
