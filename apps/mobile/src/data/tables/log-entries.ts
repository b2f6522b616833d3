import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { measurements } from './measurements';
import { trips } from './trips';

export const logEntries = sqliteTable(
  'log_entries',
  {
    id: text().primaryKey(),
    tripId: text()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    time: text().notNull(),
    utcOffsetMin: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    placeName: text(),
    country: text(),
    waveHeightM: real(),
    wavePeriodS: real(),
    waveFromDeg: integer(),
    windSpeedMs: real(),
    windGustMs: real(),
    windFromDeg: integer(),
    seaTempC: real(),
    airTempC: real(),
    pressureHpa: real(),
    cloudCoverPct: integer(),
    wmoCode: integer(),
    headingDeg: integer(),
    speedKn: real(),
    // JSON that the repository parses itself, so that one damaged value cannot fail a whole query.
    fetchedFields: text().notNull(),
    fetchOrigin: text(),
    isForecast: integer({ mode: 'boolean' }).notNull(),
    score: real(),
    measurementId: text().references(() => measurements.id, { onDelete: 'set null' }),
    notes: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('log_entries_trip_time').on(table.tripId, table.time, table.id),
    index('log_entries_measurement').on(table.measurementId),
    // The trip page finds the extremes of its plotted readings without scanning the trip.
    index('log_entries_trip_waves').on(table.tripId, table.waveHeightM),
    index('log_entries_trip_wind').on(table.tripId, table.windSpeedMs),
    index('log_entries_trip_pressure').on(table.tripId, table.pressureHpa),
  ],
);
