import type { Measurement } from '@seasick/core';

import type { ScannedEntry } from '../../data/log-entry-scan';
import type { LogColumn } from './log-columns';
import { type CellValue, createSheetData, type SheetData } from './sheet-data';

/** In characters. The padding leaves room for the header's filter button. */
const COLUMN_WIDTH = { padding: 3, max: 50 };

/** Western digits, Gregorian calendar, en-US. Without it, Excel may shape digits by sheet direction. */
const WESTERN_DIGITS_PREFIX = '[$-1010409]';

export interface LogTable {
  /** The header row, then one row for each appended entry. */
  data: SheetData;
  appendEntries: (entries: ScannedEntry[]) => void;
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
  const formatPrefix = isRightToLeft ? WESTERN_DIGITS_PREFIX : '';
  const data = createSheetData(
    columns.map(({ numberFormat = 'General' }) => formatPrefix + numberFormat),
  );
  data.appendRows([columns.map(({ header }) => header)]);

  function getRowValues(entry: ScannedEntry): CellValue[] {
    const measurement = measurementById.get(entry.measurementId);
    return columns.map(({ getValue }) => getValue(entry, measurement));
  }

  function getColumnWidth({ numberFormat = '' }: LogColumn, columnIndex: number): number {
    // A formatted time is as long as its format code. Other numbers are shorter than their header.
    const maxLength = Math.max(numberFormat.length, data.maxTextLengths[columnIndex] ?? 0);
    return Math.min(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.max);
  }

  return {
    data,
    appendEntries: (entries) => data.appendRows(entries.map(getRowValues)),
    getColumnWidths: () => columns.map(getColumnWidth),
  };
}
