import { utils, type WorkSheet, write } from 'xlsx/dist/xlsx.mini.min';

import type { Cell } from './cells';
import { replaceFirstSheetData } from './replace-sheet-data';
import type { SheetData } from './sheet-data';

interface Sheet {
  /** At most 31 characters, and none of `: \ / ? * [ ]`. */
  name: string;
  /** In characters. */
  columnWidths: number[];
}

export function writeWorkbook(
  logSheet: Sheet & { data: SheetData },
  creditSheet: Sheet & { cells: Cell[] },
  isRightToLeft: boolean,
): Uint8Array<ArrayBuffer> {
  const seedWorksheet = createWorksheet(logSheet, logSheet.data.seedCells);
  seedWorksheet['!autofilter'] = { ref: logSheet.data.getRange() };

  const workbook = utils.book_new();
  workbook.Workbook = { Views: [{ RTL: isRightToLeft }] };
  utils.book_append_sheet(workbook, seedWorksheet, logSheet.name);
  utils.book_append_sheet(
    workbook,
    createWorksheet(creditSheet, creditSheet.cells),
    creditSheet.name,
  );
  // Outside Node, `buffer` returns a Uint8Array. `bookSST` writes the table of texts.
  const seedBytes = write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true });
  return replaceFirstSheetData(seedBytes, logSheet.data);
}

/** A dense worksheet, which is an array of rows, with `cells` down its first column. */
function createWorksheet({ columnWidths }: Sheet, cells: Cell[]): WorkSheet {
  return Object.assign(
    cells.map((cell) => [cell]),
    {
      '!ref': `A1:A${cells.length}`,
      '!cols': columnWidths.map((width) => ({ wch: width })),
    },
  );
}
