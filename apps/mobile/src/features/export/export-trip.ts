import type { Credit } from '@seasick/core/api';
import { createFileName } from '@seasick/core/export';
import type { TFunction } from 'i18next';

import type { Database } from '../../data/database';
import { SCAN_PAGE_SIZE, scanLogEntries } from '../../data/log-entry-scan';
import { listMeasurements } from '../../data/measurement-repository';
import type { TripSummary } from '../../data/trip-repository';
import type { Formatter } from '../../i18n/formatter';
import type { SharedFile } from '../../services/files';
import { createCreditCells } from './credit-cells';
import { createLogColumns } from './log-columns';
import { createLogTable } from './log-table';
import { writeWorkbook } from './write-workbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** The share of the progress bar that the rows fill. The rest is the writing of the archive. */
const ROW_PROGRESS_FRACTION = 0.8;
const CREDIT_COLUMN_WIDTH = 120;

interface ExportOptions {
  t: TFunction;
  formatter: Formatter;
  isRightToLeft: boolean;
  nowMs: number;
  /** Called only for trips of more than one page. */
  onProgress: (fraction: number) => void;
}

export async function exportTrip(
  database: Database,
  trip: TripSummary,
  { t, formatter, isRightToLeft, nowMs, onProgress }: ExportOptions,
): Promise<SharedFile> {
  const measurements = await listMeasurements(database);
  const table = createLogTable(createLogColumns(t, formatter), measurements, isRightToLeft);
  const creditByName = new Map<string, Credit>();

  let exportedCount = 0;
  await scanLogEntries(database, trip.id, (entries) => {
    table.appendEntries(entries);
    for (const { credit } of entries) if (credit) creditByName.set(credit.name, credit);
    exportedCount += entries.length;
    if (trip.entryCount > SCAN_PAGE_SIZE) {
      onProgress((ROW_PROGRESS_FRACTION * exportedCount) / trip.entryCount);
    }
  });

  const logSheet = {
    name: t('common.tabs.logbook'),
    data: table.data,
    columnWidths: table.getColumnWidths(),
  };
  const creditSheet = {
    name: t('export.credits.sheetName'),
    cells: createCreditCells(t, trip.name, [...creditByName.values()]),
    columnWidths: [CREDIT_COLUMN_WIDTH],
  };
  return {
    name: createFileName(trip.name, nowMs, 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    bytes: writeWorkbook(logSheet, creditSheet, isRightToLeft),
  };
}
