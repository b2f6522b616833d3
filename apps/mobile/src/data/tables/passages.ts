import type { Spot } from '@seasick/core';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const passages = sqliteTable('passages', {
  id: text().primaryKey(),
  name: text().notNull(),
  waypoints: text({ mode: 'json' }).$type<Spot[]>().notNull(),
  stayH: real(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});
