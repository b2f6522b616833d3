import { escapeCellText } from '@seasick/core/export';
import type { CellObject } from 'xlsx';

export type Cell = CellObject | undefined;

/** SheetJS writes no cell for undefined, so spreadsheet functions skip it. */
export const BLANK_CELL: Cell = undefined;

/** A string cell is never evaluated, even when it starts with "=". */
export function createTextCell(text: string): Cell {
  return { t: 's', v: escapeCellText(text) };
}

export function createLinkCell(url: string | null): Cell {
  return url === null ? BLANK_CELL : { t: 's', v: escapeCellText(url), l: { Target: url } };
}
