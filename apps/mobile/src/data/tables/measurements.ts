import { FEELINGS, SEA_STATES } from '@seasick/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const measurements = sqliteTable('measurements', {
  id: text().primaryKey(),
  startedAt: text().notNull(),
  durationS: real().notNull(),
  sampleRateHz: integer().notNull(),
  rmsAccelMs2: real().notNull(),
  peakG: real().notNull(),
  sickeningRmsMs2: real().notNull(),
  isMostlyVibration: integer({ mode: 'boolean' }).notNull(),
  seaState: text({ enum: SEA_STATES }).notNull(),
  feeling: text({ enum: FEELINGS }).notNull(),
  adviceKey: text().notNull(),
});
