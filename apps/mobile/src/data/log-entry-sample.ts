import { type LogEntry, PLOTTED_KEYS } from '@seasick/core/logbook';
import {
  and,
  asc,
  desc,
  eq,
  inArray,
  isNotNull,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from './database';
import { fromLogEntryRow } from './log-entry-row';
import { logEntries } from './tables/log-entries';
import { findTrip, type TripSummary } from './trip-repository';

const ROW_ID = sql<number>`rowid`;
/** Stepping by row count reads the trip's whole index, so a longer trip steps by time. */
const MAX_SCANNED_ENTRY_COUNT = 2000;
const TIME_STEP_COUNT = 50;

/** The distance from one sampled entry to the next. */
interface SampleStep {
  durationS: number;
  rowCount: number;
}

/**
 * The entries that a trip's map and plots draw, in time order. A trip of more than `sampleSize`
 * entries gives evenly spaced ones, the last one, and each plotted reading's observed extremes.
 */
export async function sampleLogEntries(
  database: Database,
  tripId: string,
  sampleSize: number,
): Promise<LogEntry[]> {
  const trip = await findTrip(database, tripId);
  if (!trip) return [];

  const selectFirstRowId = (order: SQL[], condition?: SQL): SQLWrapper =>
    database
      .select({ rowId: ROW_ID })
      .from(logEntries)
      .where(and(eq(logEntries.tripId, tripId), condition))
      .orderBy(...order)
      .limit(1);

  const lastRowId = selectFirstRowId([desc(logEntries.time), desc(logEntries.id)]);
  const extremeRowIds = PLOTTED_KEYS.flatMap((key) => {
    const isObserved = and(isNotNull(logEntries[key]), eq(logEntries.isForecast, false));
    return [asc, desc].map((order) => selectFirstRowId([order(logEntries[key])], isObserved));
  });

  const rows = await database
    .select()
    .from(logEntries)
    .where(
      or(
        inArray(ROW_ID, selectSpacedRowIds(trip, sampleSize)),
        inArray(ROW_ID, [lastRowId, ...extremeRowIds]),
      ),
    )
    .orderBy(logEntries.time, logEntries.id);
  return rows.map(fromLogEntryRow);
}

function getSampleStep({ entryCount, start, end }: TripSummary, sampleSize: number): SampleStep {
  if (!start || !end || entryCount <= MAX_SCANNED_ENTRY_COUNT) {
    return { durationS: 0, rowCount: Math.ceil(entryCount / sampleSize) };
  }
  const tripDurationS = (Date.parse(end.time) - Date.parse(start.time)) / 1000;
  return { durationS: Math.ceil(tripDurationS / TIME_STEP_COUNT), rowCount: 1 };
}

function selectSpacedRowIds(trip: TripSummary, sampleSize: number): SQL {
  const { durationS, rowCount } = getSampleStep(trip, sampleSize);
  const nextTime = sql`strftime('%Y-%m-%dT%H:%M:%fZ', previous.time, ${`${durationS} seconds`})`;
  return sql`(
    with recursive spaced(row_id) as (
      select (select rowid from log_entries where trip_id = ${trip.id} order by time, id limit 1)
      union all
      select (
        select rowid from log_entries
        where trip_id = ${trip.id} and (time, id) >= (${nextTime}, previous.id)
        order by time, id limit 1 offset ${rowCount}
      )
      from spaced join log_entries as previous on previous.rowid = spaced.row_id
    )
    select row_id from spaced limit ${sampleSize}
  )`;
}
