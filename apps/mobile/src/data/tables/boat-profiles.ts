import { BOAT_TYPES } from '@seasick/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const boatProfiles = sqliteTable('boat_profiles', {
  id: text().primaryKey(),
  type: text({ enum: BOAT_TYPES }).notNull(),
  lengthM: real().notNull(),
  speedKn: real().notNull(),
  headingDeg: integer().notNull(),
  updatedAt: text().notNull(),
});
