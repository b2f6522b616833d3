import { type Boat, PREDICTION_SOURCES, VERDICTS, type WaveKey } from '@seasick/core';
import type { Forecast } from '@seasick/core/api';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const predictions = sqliteTable('predictions', {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  targetTime: text().notNull(),
  lat: real(),
  lon: real(),
  placeName: text(),
  country: text(),
  waveHeightM: real().notNull(),
  wavePeriodS: real().notNull(),
  waveFromDeg: integer().notNull(),
  boat: text({ mode: 'json' }).$type<Boat>().notNull(),
  forecast: text({ mode: 'json' }).$type<Forecast>(),
  fetchedFields: text({ mode: 'json' }).$type<WaveKey[]>().notNull(),
  source: text({ enum: PREDICTION_SOURCES }).notNull(),
  encounterPeriodS: real().notNull(),
  weightedAccel: real().notNull(),
  score: real().notNull(),
  verdict: text({ enum: VERDICTS }).notNull(),
});
