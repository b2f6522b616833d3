import type { UserData } from '@seasick/core/backup';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { type Database, SINGLETON_ID } from './database';
import { toLogEntryRow } from './log-entry-row';
import { toPredictionRow } from './prediction-row';
import { MAX_RECENT_SPOTS } from './recent-spot-repository';
import { boatProfiles } from './tables/boat-profiles';
import { logEntries } from './tables/log-entries';
import { measurements } from './tables/measurements';
import { passages } from './tables/passages';
import { predictions } from './tables/predictions';
import { recentSpots } from './tables/recent-spots';
import { settings } from './tables/settings';
import { trips } from './tables/trips';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

// When an incoming row (`excluded`) replaces the stored row with the same id.
const NEVER = sql`false`;
const IF_NEWER = sql`excluded.updated_at > updated_at`;
/** Deleting a measurement clears an entry's `measurement_id` but leaves its `updated_at`. */
const IF_NEWER_OR_UNLINKED = sql`${IF_NEWER} OR (excluded.updated_at = updated_at
  AND measurement_id IS NULL AND excluded.measurement_id IS NOT NULL)`;

/** Adds missing records and updates older ones, in one transaction. It deletes nothing. */
export async function mergeUserData(database: Database, data: UserData): Promise<void> {
  const [firstStatement, ...otherStatements] = [
    ...buildUpserts(database, settings, toSingletonRows(data.settings), IF_NEWER),
    ...buildUpserts(database, boatProfiles, toSingletonRows(data.boat), IF_NEWER),
    ...buildUpserts(database, predictions, data.predictions.map(toPredictionRow), NEVER),
    ...buildUpserts(database, measurements, data.measurements, NEVER),
    ...buildUpserts(database, trips, data.trips, IF_NEWER),
    ...buildUpserts(database, logEntries, data.logEntries.map(toLogEntryRow), IF_NEWER_OR_UNLINKED),
    ...buildUpserts(database, passages, data.passages, IF_NEWER),
    ...buildRecentSpotInserts(database, data.recentSpots),
  ];
  if (firstStatement) await database.batch([firstStatement, ...otherStatements]);
}

function toSingletonRows<Values>(values: Values | null): (Values & { id: string })[] {
  return values ? [{ ...values, id: SINGLETON_ID }] : [];
}

function buildUpserts<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  replaceCondition: SQL,
): BatchItem<'sqlite'>[] {
  const incomingValues = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  const statements: BatchItem<'sqlite'>[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    statements.push(
      database
        .insert<SQLiteTable>(table)
        .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
        .onConflictDoUpdate({ target: table.id, set: incomingValues, setWhere: replaceCondition }),
    );
  }
  return statements;
}

/** Recent spots are ordered by rowid, so a lower rowid lists each one behind those already stored. */
function buildRecentSpotInserts(
  database: Database,
  spots: UserData['recentSpots'],
): BatchItem<'sqlite'>[] {
  return [...spots].reverse().map(({ lat, lon, placeName, country, usedAt }) =>
    database.run(sql`
      INSERT OR IGNORE INTO ${recentSpots} (rowid, lat, lon, place_name, country, used_at)
      SELECT coalesce(min(rowid), 1) - 1, ${lat}, ${lon}, ${placeName}, ${country}, ${usedAt}
      FROM ${recentSpots} HAVING count(*) < ${MAX_RECENT_SPOTS}`),
  );
}
