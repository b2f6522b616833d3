import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A trip's start and end are not stored: they are the times of its first and last entry. */
export const trips = sqliteTable('trips', {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});
