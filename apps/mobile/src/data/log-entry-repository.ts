import type { LogEntry, Trip } from '@seasick/core/logbook';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { fromLogEntryRow, toLogEntryRow } from './log-entry-row';
import { logEntries } from './tables/log-entries';
import { trips } from './tables/trips';

/** The sort key of an entry within its trip. */
export type LogEntryCursor = Pick<LogEntry, 'time' | 'id'>;

interface PageRequest {
  /** The last entry of the previous page, or null for the first page. */
  after: LogEntryCursor | null;
  limit: number;
  isNewestFirst?: boolean;
}

export async function findLogEntry(database: Database, id: string): Promise<LogEntry | null> {
  const row = await database.select().from(logEntries).where(eq(logEntries.id, id)).get();
  return row ? fromLogEntryRow(row) : null;
}

/** Matches the entries of a trip that follow `after` in the page's order. */
export function getPageCondition(
  tripId: string,
  { after, isNewestFirst }: Omit<PageRequest, 'limit'>,
): SQL | undefined {
  const compare = isNewestFirst ? lt : gt;
  const isAfterCursor = after
    ? compare(sql`(${logEntries.time}, ${logEntries.id})`, sql`(${after.time}, ${after.id})`)
    : undefined;
  return and(eq(logEntries.tripId, tripId), isAfterCursor);
}

/** One page in time order. */
export async function listLogEntries(
  database: Database,
  tripId: string,
  page: PageRequest,
): Promise<LogEntry[]> {
  const order = page.isNewestFirst ? desc : asc;
  const rows = await database
    .select()
    .from(logEntries)
    .where(getPageCondition(tripId, page))
    .orderBy(order(logEntries.time), order(logEntries.id))
    .limit(page.limit);
  return rows.map(fromLogEntryRow);
}

/** Inserts or replaces `entry`. With `newTrip`, the trip and its first entry are stored atomically. */
export async function saveLogEntry(
  database: Database,
  entry: LogEntry,
  newTrip?: Trip,
): Promise<void> {
  const row = toLogEntryRow(entry);
  const upsertEntry = database
    .insert(logEntries)
    .values(row)
    .onConflictDoUpdate({ target: logEntries.id, set: row });
  if (newTrip) await database.batch([database.insert(trips).values(newTrip), upsertEntry]);
  else await upsertEntry;
}

export async function deleteLogEntry(database: Database, id: string): Promise<void> {
  await database.delete(logEntries).where(eq(logEntries.id, id));
}
