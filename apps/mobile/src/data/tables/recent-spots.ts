import { primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const recentSpots = sqliteTable(
  'recent_spots',
  {
    lat: real().notNull(),
    lon: real().notNull(),
    placeName: text(),
    country: text(),
    usedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lon] })],
);
