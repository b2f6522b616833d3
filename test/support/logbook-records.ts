import {
  type Field,
  LOG_FIELD_KEYS,
  LOG_FIELDS,
  type LogFieldKey,
  WEATHER_KEYS,
} from '@seasick/core';
import { type LogEntry, MAX_TRIP_NAME_LENGTH, type Trip } from '@seasick/core/logbook';
import fc from 'fast-check';

const DEFAULT_TIME = '2027-07-01T05:00:00.000Z';

function mapFields<Value>(getValue: (field: Field) => Value) {
  const pairs = LOG_FIELD_KEYS.map((key) => [key, getValue(LOG_FIELDS[key])]);
  return Object.fromEntries(pairs) as Record<LogFieldKey, Value>;
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    name: 'Solent weekend',
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

/** An entry of `buildTrip()`, off Cowes, with no readings. */
export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    tripId: 'trip-1',
    time: DEFAULT_TIME,
    utcOffsetMin: 60,
    lat: 50.768,
    lon: -1.298,
    placeName: 'Cowes',
    country: 'GB',
    ...mapFields(() => null),
    fetchedFields: [],
    fetchOrigin: null,
    isForecast: false,
    score: null,
    measurementId: null,
    notes: '',
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

// Adding 0 turns −0 into 0, which neither SQLite nor JSON distinguishes.
const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const timeArbitrary = fc
  .date({ min: new Date('1970-01-02'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const nameArbitrary = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
  .map((name) => name.trim())
  .filter((name) => name !== '' && name.length <= MAX_TRIP_NAME_LENGTH);

const positionShape = {
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
};

const PLAIN_OBJECT = { noNullPrototype: true };

export const tripArbitrary: fc.Arbitrary<Trip> = fc.record(
  { id: fc.uuid(), name: nameArbitrary, createdAt: timeArbitrary, updatedAt: timeArbitrary },
  PLAIN_OBJECT,
);

const creditArbitrary = fc.record(
  { name: nameArbitrary, url: fc.constantFrom('https://open-meteo.com/', null) },
  PLAIN_OBJECT,
);

/** Any valid entry of the trip. It refers to no measurement. */
export function createLogEntryArbitrary(tripId: string): fc.Arbitrary<LogEntry> {
  return fc.record(
    {
      id: fc.uuid(),
      tripId: fc.constant(tripId),
      time: timeArbitrary,
      utcOffsetMin: fc.integer({ min: -48, max: 56 }).map((quarterHours) => quarterHours * 15),
      ...positionShape,
      placeName: fc.option(nameArbitrary),
      country: fc.constantFrom('GB', 'GR', 'FJ', null),
      ...mapFields(({ min, max, isInteger }) =>
        fc.option(isInteger ? fc.integer({ min, max }) : createNumberArbitrary(min, max)),
      ),
      fetchedFields: fc.subarray([...WEATHER_KEYS]),
      fetchOrigin: fc.option(
        fc.record({ ...positionShape, time: timeArbitrary, credit: creditArbitrary }, PLAIN_OBJECT),
      ),
      isForecast: fc.boolean(),
      score: fc.option(fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10)),
      measurementId: fc.constant(null),
      notes: fc.string({ unit: 'grapheme' }),
      updatedAt: timeArbitrary,
    },
    PLAIN_OBJECT,
  );
}

export const tripWithEntriesArbitrary = tripArbitrary.chain((trip) =>
  fc
    .uniqueArray(createLogEntryArbitrary(trip.id), { selector: ({ id }) => id, maxLength: 5 })
    .map((entries) => ({ trip, entries })),
);
