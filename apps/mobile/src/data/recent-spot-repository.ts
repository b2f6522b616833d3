import type { Spot } from '@seasick/core';
import { and, between, desc, notInArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { recentSpots } from './tables/recent-spots';

export const MAX_RECENT_SPOTS = 8;
/** A new spot replaces those within about 2 km, because two taps never hit the same coordinates. */
const DUPLICATE_RADIUS_DEG = 0.02;
/** Insertion order. Unlike `usedAt`, it is unaffected by changes of the phone's clock. */
const ROW_ID = sql`rowid`;

/** Newest first. */
export async function listRecentSpots(database: Database): Promise<Spot[]> {
  const { lat, lon, placeName, country } = recentSpots;
  return database.select({ lat, lon, placeName, country }).from(recentSpots).orderBy(desc(ROW_ID));
}

export async function saveRecentSpot(
  database: Database,
  spot: Spot,
  usedAt: string,
): Promise<void> {
  const isDuplicate = and(
    between(recentSpots.lat, spot.lat - DUPLICATE_RADIUS_DEG, spot.lat + DUPLICATE_RADIUS_DEG),
    between(recentSpots.lon, spot.lon - DUPLICATE_RADIUS_DEG, spot.lon + DUPLICATE_RADIUS_DEG),
  );
  const newestRowIds = database
    .select({ rowId: ROW_ID })
    .from(recentSpots)
    .orderBy(desc(ROW_ID))
    .limit(MAX_RECENT_SPOTS);

  await database.batch([
    database.delete(recentSpots).where(isDuplicate),
    database.insert(recentSpots).values({ ...spot, usedAt }),
    database.delete(recentSpots).where(notInArray(ROW_ID, newestRowIds)),
  ]);
}
