import { memoize } from '@seasick/core';
import { type Credit, creditSchema } from '@seasick/core/api';
import { fetchedFieldsSchema, type LogEntry } from '@seasick/core/logbook';
import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { getPageCondition, type LogEntryCursor } from './log-entry-repository';
import { parseJsonColumn } from './log-entry-row';
import type { SqlValue } from './sql-connection';
import { logEntries } from './tables/log-entries';

export const SCAN_PAGE_SIZE = 1000;
/** Lets the screen update and the next query reach SQLite before a page occupies the thread. */
const PAGE_DELAY_MS = 6;

const OMITTED_KEYS = ['tripId', 'fetchOrigin', 'updatedAt'] as const;

/** Entries with equal `fetchedFields` or `credit` share one object. */
export interface ScannedEntry extends Omit<LogEntry, (typeof OMITTED_KEYS)[number]> {
  credit: Credit | null;
}

const TEXT_COLUMNS = {
  ...pickColumns((column) => column.dataType === 'string'),
  credit: sql`iif(json_valid(${logEntries.fetchOrigin}), ${logEntries.fetchOrigin} ->> 'credit', NULL)`,
};
const NUMBER_COLUMNS = pickColumns((column) => column.dataType !== 'string');
/** One JSON array crosses from SQLite faster than separate texts. JSON would round the numbers. */
const SELECTION = { texts: toJsonArray(Object.values(TEXT_COLUMNS)), ...NUMBER_COLUMNS };
const ROW_KEYS = Object.keys({ ...TEXT_COLUMNS, ...NUMBER_COLUMNS });
const EMPTY_ROW = Object.fromEntries<unknown>(ROW_KEYS.map((key) => [key, null]));

function pickColumns(isPicked: (column: SQLiteColumn) => boolean): Record<string, SQLiteColumn> {
  const omittedKeys = new Set<string>(OMITTED_KEYS);
  return Object.fromEntries(
    Object.entries(getTableColumns(logEntries)).filter(
      ([key, column]) => !omittedKeys.has(key) && isPicked(column),
    ),
  );
}

/** Without the cast, one value that was damaged into a blob would fail the query. */
function toJsonArray(values: SQLWrapper[]): SQL {
  const texts = values.map((value) => sql`cast(${value} AS text)`);
  return sql`json_array(${sql.join(texts, sql`, `)})`;
}

/** Passes a whole trip to `processPage`, in time order. SQLite reads the next page meanwhile. */
export async function scanLogEntries(
  database: Database,
  tripId: string,
  processPage: (entries: ScannedEntry[]) => void,
): Promise<void> {
  const decodeRow = createRowDecoder();

  async function readNextRows(rows: SqlValue[][]): Promise<SqlValue[][]> {
    const lastRowOfFullPage = rows[SCAN_PAGE_SIZE - 1];
    return lastRowOfFullPage ? readRows(database, tripId, decodeRow(lastRowOfFullPage)) : [];
  }

  async function processRows(rows: SqlValue[][]): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, PAGE_DELAY_MS));
    processPage(rows.map(decodeRow));
  }

  let rows = await readRows(database, tripId, null);
  while (rows.length > 0) {
    const [nextRows] = await Promise.all([readNextRows(rows), processRows(rows)]);
    rows = nextRows;
  }
}

/** Raw values, because Drizzle's own mapping takes a third as long as the query itself. */
function readRows(
  database: Database,
  tripId: string,
  after: LogEntryCursor | null,
): Promise<SqlValue[][]> {
  return database.values<SqlValue[]>(
    database
      .select(SELECTION)
      .from(logEntries)
      .where(getPageCondition(tripId, { after }))
      .orderBy(logEntries.time, logEntries.id)
      .limit(SCAN_PAGE_SIZE),
  );
}

function createRowDecoder(): (values: SqlValue[]) => ScannedEntry {
  const parseFields = memoize((json: unknown) => parseJsonColumn(json, fetchedFieldsSchema) ?? []);
  const parseCredit = memoize((json: unknown) => parseJsonColumn(json, creditSchema));
  return ([texts, ...numbers]) => {
    const values: unknown[] = JSON.parse(String(texts)).concat(numbers);
    // Cloning gives every row one hidden class. Adding the keys one by one would make a dictionary.
    const row = { ...EMPTY_ROW };
    ROW_KEYS.forEach((key, index) => (row[key] = values[index]));
    row.isForecast = row.isForecast === 1;
    row.fetchedFields = parseFields(row.fetchedFields);
    row.credit = parseCredit(row.credit);
    return row as unknown as ScannedEntry;
  };
}
