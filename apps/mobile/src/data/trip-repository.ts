import type { EntryTime, Trip } from '@seasick/core/logbook';
import { asc, desc, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { logEntries } from './tables/log-entries';
import { trips } from './tables/trips';

export interface TripSummary extends Trip {
  entryCount: number;
  /** The times of the first and last entry; null while the trip has none. */
  start: EntryTime | null;
  end: EntryTime | null;
}

const firstEntry = alias(logEntries, 'first_entry');
const lastEntry = alias(logEntries, 'last_entry');

/** Newest first. */
export function listTrips(database: Database): Promise<TripSummary[]> {
  return selectSummaries(database);
}

export async function findTrip(database: Database, id: string): Promise<TripSummary | null> {
  const [trip] = await selectSummaries(database, eq(trips.id, id));
  return trip ?? null;
}

export async function insertTrip(database: Database, trip: Trip): Promise<void> {
  await database.insert(trips).values(trip);
}

export async function renameTrip(
  database: Database,
  { id, name, updatedAt }: Pick<Trip, 'id' | 'name' | 'updatedAt'>,
): Promise<void> {
  await database.update(trips).set({ name, updatedAt }).where(eq(trips.id, id));
}

/** The foreign key cascades to the trip's entries within the same statement. */
export async function deleteTrip(database: Database, id: string): Promise<void> {
  await database.delete(trips).where(eq(trips.id, id));
}

function selectSummaries(database: Database, condition?: SQL): Promise<TripSummary[]> {
  const isInTrip = eq(logEntries.tripId, trips.id);
  const selectBoundaryId = (order: typeof asc): SQLWrapper =>
    database
      .select({ id: logEntries.id })
      .from(logEntries)
      .where(isInTrip)
      .orderBy(order(logEntries.time), order(logEntries.id))
      .limit(1);

  return database
    .select({
      id: trips.id,
      name: trips.name,
      createdAt: trips.createdAt,
      updatedAt: trips.updatedAt,
      entryCount: database.$count(logEntries, isInTrip),
      start: { time: firstEntry.time, utcOffsetMin: firstEntry.utcOffsetMin },
      end: { time: lastEntry.time, utcOffsetMin: lastEntry.utcOffsetMin },
    })
    .from(trips)
    .leftJoin(firstEntry, eq(firstEntry.id, selectBoundaryId(asc)))
    .leftJoin(lastEntry, eq(lastEntry.id, selectBoundaryId(desc)))
    .where(condition)
    .orderBy(desc(trips.createdAt), desc(trips.id))
    .all();
}
