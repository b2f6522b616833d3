import {
  type AOA2SheetOpts,
  type RowInfo,
  utils,
  type WorkSheet,
  write,
} from 'xlsx/dist/xlsx.mini.min';

import type { Cell } from './cells';

/** Arrays of cells, in place of one property per cell. SheetJS's types omit this option. */
const DENSE_SHEET: AOA2SheetOpts & { dense: boolean } = { dense: true };

const LINE_HEIGHT_PT = 16;
/** Excel's maximum. */
const MAX_ROW_HEIGHT_PT = 409;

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
  worksheet['!rows'] = getRowHeights(rows);
  if (hasFilter && range) worksheet['!autofilter'] = { ref: range };
  return worksheet;
}

/** A sparse array. At the default height, a cell with line breaks shows only its last line. */
function getRowHeights(rows: Cell[][]): RowInfo[] {
  const heights: RowInfo[] = [];
  rows.forEach((row, rowIndex) => {
    const lineCount = Math.max(...row.map(countLines));
    if (lineCount > 1) {
      heights[rowIndex] = { hpt: Math.min(lineCount * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT) };
    }
  });
  return heights;
}

function countLines(cell: Cell): number {
  return typeof cell?.v === 'string' ? cell.v.split('\n').length : 1;
}
