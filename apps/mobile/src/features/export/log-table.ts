import type { Measurement } from '@seasick/core';
import type { LogEntry } from '@seasick/core/logbook';

import { type Cell, createNumberCell, createTextCell } from './cells';
import type { LogColumn } from './log-columns';

/** In characters. The padding leaves room for the header's filter button. */
const COLUMN_WIDTH = { padding: 3, max: 50 };

/** Western digits, Gregorian calendar, en-US. Without it, Excel may shape digits by sheet direction. */
const WESTERN_DIGITS_PREFIX = '[$-1010409]';

export interface LogTable {
  /** The header row, then one row for each appended entry. */
  rows: Cell[][];
  appendEntry: (entry: LogEntry) => void;
  /** In characters. */
  getColumnWidths: () => number[];
}

export function createLogTable(
  columns: LogColumn[],
  measurements: Measurement[],
  isRightToLeft: boolean,
): LogTable {
  const measurementById = new Map<string | null, Measurement>(
    measurements.map((measurement) => [measurement.id, measurement]),
  );
  const formattedColumns = columns.map(({ getValue, numberFormat = 'General' }) => ({
    getValue,
    numberFormat: isRightToLeft ? WESTERN_DIGITS_PREFIX + numberFormat : numberFormat,
  }));
  const rows = [columns.map(({ header }) => createTextCell(header))];

  function appendEntry(entry: LogEntry): void {
    const measurement = measurementById.get(entry.measurementId);
    rows.push(
      formattedColumns.map(({ getValue, numberFormat }) => {
        const value = getValue(entry, measurement);
        return typeof value === 'number'
          ? createNumberCell(value, numberFormat)
          : createTextCell(value);
      }),
    );
  }

  function getColumnWidth({ numberFormat = '' }: LogColumn, columnIndex: number): number {
    // A formatted time is as long as its format code. Other numbers are shorter than their header.
    let maxLength = numberFormat.length;
    for (const row of rows) {
      const value = row[columnIndex]?.v;
      if (typeof value === 'string') maxLength = Math.max(maxLength, value.length);
    }
    return Math.min(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.max);
  }

  return { rows, appendEntry, getColumnWidths: () => columns.map(getColumnWidth) };
}
