import { type LogEntry, PLOTTED_KEYS } from '@seasick/core/logbook';
import { and, asc, desc, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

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
  const entryCount = await database.$count(logEntries, isInTrip);
  const stride = Math.ceil(entryCount / sampleSize);

  const numbered = database
    .select({
      rowId: ROW_ID.as('row_id'),
      ordinal: sql`row_number() over (order by ${logEntries.time}, ${logEntries.id})`.as('ordinal'),
    })
    .from(logEntries)
    .where(isInTrip)
    .as('numbered');
  const spacedRowIds = database
    .select({ rowId: numbered.rowId })
    .from(numbered)
    .where(sql`(${numbered.ordinal} - 1) % ${stride} = 0 or ${numbered.ordinal} = ${entryCount}`);

  const extremeRowIds = PLOTTED_KEYS.flatMap((key) =>
    [asc, desc].map((order) =>
      database
        .select({ rowId: ROW_ID })
        .from(logEntries)
        .where(and(isInTrip, isNotNull(logEntries[key]), eq(logEntries.isForecast, false)))
        .orderBy(order(logEntries[key]))
        .limit(1),
    ),
  );

  const rows = await database
    .select()
    .from(logEntries)
    .where(or(inArray(ROW_ID, spacedRowIds), inArray(ROW_ID, extremeRowIds)))
    .orderBy(logEntries.time, logEntries.id);
  return rows.map(fromLogEntryRow);
}
