import { getPositionKey, type Position, type Spot } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import { desc, eq, notInArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { spotOutlooks } from './tables/spot-outlooks';

export const MAX_SPOT_OUTLOOKS = 20;

export interface SpotOutlookSummary {
  spot: Spot;
  fetchedAt: string;
}

// Each save inserts a new row, so the rowid gives the order of use whatever the clock does.
const NEWEST_FIRST = desc(sql`rowid`);

export async function findSpotOutlook(
  database: Database,
  position: Position,
): Promise<Outlook | null> {
  const row = await database
    .select()
    .from(spotOutlooks)
    .where(eq(spotOutlooks.positionKey, getPositionKey(position)))
    .get();
  return row?.outlook ?? null;
}

export function listSpotOutlooks(database: Database): Promise<SpotOutlookSummary[]> {
  const { spot, fetchedAt } = spotOutlooks;
  return database.select({ spot, fetchedAt }).from(spotOutlooks).orderBy(NEWEST_FIRST).all();
}

/** Replaces the spot's outlook, and keeps only the `MAX_SPOT_OUTLOOKS` latest spots. */
export async function saveSpotOutlook(
  database: Database,
  spot: Spot,
  outlook: Outlook,
): Promise<void> {
  const positionKey = getPositionKey(spot);
  const latestKeys = database
    .select({ key: spotOutlooks.positionKey })
    .from(spotOutlooks)
    .orderBy(NEWEST_FIRST)
    .limit(MAX_SPOT_OUTLOOKS);
  await database.batch([
    database.delete(spotOutlooks).where(eq(spotOutlooks.positionKey, positionKey)),
    database
      .insert(spotOutlooks)
      .values({ positionKey, spot, fetchedAt: outlook.fetchedAt, outlook }),
    database.delete(spotOutlooks).where(notInArray(spotOutlooks.positionKey, latestKeys)),
  ]);
}
