import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row: where the map was left. */
export const mapCamera = sqliteTable('map_camera', {
  id: text().primaryKey(),
  lat: real().notNull(),
  lon: real().notNull(),
  zoom: real().notNull(),
});
