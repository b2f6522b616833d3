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

const ROW_ID = sql<number>`rowid`;

/**
 * The entries that a trip's map and plots draw, in time order. A trip of more than `sampleSize`
 * entries gives every nth one, the last one, and the observed extremes of each plotted reading.
 */
export async function sampleLogEntries(
  database: Database,
  tripId: string,
  sampleSize: number,
): Promise<LogEntry[]> {
  const isInTrip = eq(logEntries.tripId, tripId);
  const stride = Math.ceil((await database.$count(logEntries, isInTrip)) / sampleSize);

  const selectFirstRowId = (order: SQL[], condition?: SQL): SQLWrapper =>
    database
      .select({ rowId: ROW_ID })
      .from(logEntries)
      .where(and(isInTrip, condition))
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
        inArray(ROW_ID, selectSpacedRowIds(tripId, stride, sampleSize)),
        inArray(ROW_ID, [lastRowId, ...extremeRowIds]),
      ),
    )
    .orderBy(logEntries.time, logEntries.id);
  return rows.map(fromLogEntryRow);
}

/** Skips along the time index with OFFSET, which costs far less for each row than `row_number()`. */
function selectSpacedRowIds(tripId: string, stride: number, sampleSize: number): SQL {
  return sql`(
    with recursive spaced(row_id) as (
      select (select rowid from log_entries where trip_id = ${tripId} order by time, id limit 1)
      union all
      select (
        select rowid from log_entries
        where trip_id = ${tripId} and (time, id) >= (previous.time, previous.id)
        order by time, id limit 1 offset ${stride}
      )
      from spaced join log_entries as previous on previous.rowid = spaced.row_id
    )
    select row_id from spaced limit ${sampleSize}
  )`;
}
