import type { Spot } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const spotOutlooks = sqliteTable('spot_outlooks', {
  positionKey: text().primaryKey(),
  spot: text({ mode: 'json' }).$type<Spot>().notNull(),
  fetchedAt: text().notNull(),
  outlook: text({ mode: 'json' }).$type<Outlook>().notNull(),
});
