import { json, numeric, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

import type { ForecastPart, Series } from '../forecast/series';

export const forecastSeries = pgTable(
  'forecast_series',
  {
    /** The credit's name, so that one provider's data is never served under another's credit. */
    provider: text('provider').notNull(),
    lat: numeric('lat', { precision: 4, scale: 2, mode: 'number' }).notNull(),
    lon: numeric('lon', { precision: 5, scale: 2, mode: 'number' }).notNull(),
    part: text('part').$type<ForecastPart>().notNull(),
    /** Null, like `fetchedAt`, until the first successful call. */
    series: json('series').$type<Series>(),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }),
    /** Set while a replica is calling the provider for this row. */
    leaseExpiresAt: timestamp('lease_expires_at', { withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.provider, table.lat, table.lon, table.part] })],
);
