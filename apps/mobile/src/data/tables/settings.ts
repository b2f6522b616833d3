import { LANGUAGE_SETTINGS, THEME_SETTINGS, UNIT_SYSTEMS, WIND_UNITS } from '@seasick/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. It is absent until the user changes a setting. */
export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  language: text({ enum: LANGUAGE_SETTINGS }).notNull(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  windUnit: text({ enum: WIND_UNITS }).notNull(),
  theme: text({ enum: THEME_SETTINGS }).notNull(),
  guideFontStep: integer().notNull(),
  tripDurationH: real().notNull(),
  allowsNight: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
});
