import type { Credit } from '@seasick/core/api';
import { createFileName } from '@seasick/core/export';
import type { LogEntry, Trip } from '@seasick/core/logbook';
import type { TFunction } from 'i18next';

import type { Database } from '../../data/database';
import { listLogEntries } from '../../data/log-entry-repository';
import { listMeasurements } from '../../data/measurement-repository';
import { findTrip } from '../../data/trip-repository';
import type { Formatter } from '../../i18n/formatter';
import type { SharedFile } from '../../services/files';
import { createCreditRows } from './credit-rows';
import { createLogColumns } from './log-columns';
import { createLogTable } from './log-table';
import { writeWorkbook } from './write-workbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PAGE_SIZE = 1000;
/** The share of the progress bar that reading fills. The rest is SheetJS's one synchronous write. */
const READ_PROGRESS_FRACTION = 0.8;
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
  trip: Trip,
  { t, formatter, isRightToLeft, nowMs, onProgress }: ExportOptions,
): Promise<SharedFile> {
  const entryCount = (await findTrip(database, trip.id))?.entryCount ?? 0;
  const measurements = await listMeasurements(database);
  const table = createLogTable(createLogColumns(t, formatter), measurements, isRightToLeft);
  const creditByName = new Map<string, Credit>();

  let readCount = 0;
  let page: LogEntry[] = [];
  do {
    page = await listLogEntries(database, trip.id, {
      after: page.at(-1) ?? null,
      limit: PAGE_SIZE,
    });
    for (const entry of page) {
      table.appendEntry(entry);
      const credit = entry.fetchOrigin?.credit;
      if (credit) creditByName.set(credit.name, credit);
    }
    readCount += page.length;
    if (entryCount > PAGE_SIZE) onProgress((READ_PROGRESS_FRACTION * readCount) / entryCount);
  } while (page.length === PAGE_SIZE);

  const logSheet = {
    name: t('common.tabs.logbook'),
    rows: table.rows,
    columnWidths: table.getColumnWidths(),
    hasFilter: true,
  };
  const creditSheet = {
    name: t('export.credits.sheetName'),
    rows: createCreditRows(t, trip.name, [...creditByName.values()]),
    columnWidths: [CREDIT_COLUMN_WIDTH],
  };
  return {
    name: createFileName(trip.name, nowMs, 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    bytes: writeWorkbook([logSheet, creditSheet], isRightToLeft),
  };
}
