import { fetchedFieldsSchema, fetchOriginSchema, type LogEntry } from '@seasick/core/logbook';
import type { ZodType } from 'zod';

import type { logEntries } from './tables/log-entries';

type LogEntryRow = typeof logEntries.$inferSelect;

export function toLogEntryRow(entry: LogEntry): LogEntryRow {
  return {
    ...entry,
    fetchedFields: JSON.stringify(entry.fetchedFields),
    fetchOrigin: entry.fetchOrigin && JSON.stringify(entry.fetchOrigin),
  };
}

/** A damaged JSON column costs the entry its fetched tags or their origin, and nothing else. */
export function fromLogEntryRow(row: LogEntryRow): LogEntry {
  return {
    ...row,
    fetchedFields: parseJsonColumn(row.fetchedFields, fetchedFieldsSchema) ?? [],
    fetchOrigin: parseJsonColumn(row.fetchOrigin, fetchOriginSchema),
  };
}

export function parseJsonColumn<Value>(json: unknown, schema: ZodType<Value>): Value | null {
  if (typeof json !== 'string') return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
