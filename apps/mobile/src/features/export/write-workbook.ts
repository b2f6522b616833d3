import { type AOA2SheetOpts, utils, type WorkSheet, write } from 'xlsx';

import type { Cell } from './cells';

/** Arrays of cells, in place of one property per cell. SheetJS's types omit this option. */
const DENSE_SHEET: AOA2SheetOpts & { dense: boolean } = { dense: true };

interface Sheet {
  /** At most 31 characters, and none of `: \ / ? * [ ]`. */
  name: string;
  rows: Cell[][];
  /** In characters. */
  columnWidths: number[];
  /** Adds sort and filter buttons to the first row. */
  hasFilter?: boolean;
}

export function writeWorkbook(sheets: Sheet[], isRightToLeft: boolean): Uint8Array<ArrayBuffer> {
  const workbook = utils.book_new();
  workbook.Workbook = { Views: [{ RTL: isRightToLeft }] };
  for (const sheet of sheets) utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  // Outside Node, `buffer` returns a Uint8Array; `array` would copy it through a binary string.
  // Without `bookSST`, text is written with the cell type of formula results.
  return write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true });
}

function createWorksheet({ rows, columnWidths, hasFilter }: Sheet): WorkSheet {
  const worksheet = utils.aoa_to_sheet(rows, DENSE_SHEET);
  const range = worksheet['!ref'];
  worksheet['!cols'] = columnWidths.map((width) => ({ wch: width }));
  if (hasFilter && range) worksheet['!autofilter'] = { ref: range };
  return worksheet;
}
