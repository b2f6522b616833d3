import { memoize } from '@seasick/core';
import { escapeCellText } from '@seasick/core/export';
import { utils } from 'xlsx/dist/xlsx.mini.min';

import type { Cell } from './cells';

const LINE_HEIGHT_PT = 16;
/** Excel's maximum. */
const MAX_ROW_HEIGHT_PT = 409;

/** Null, undefined, an empty string and a number that is not finite give a blank cell. */
export type CellValue = string | number | null | undefined;

/**
 * The cells of the workbook's first sheet. SheetJS would write them slowly, in one blocking call.
 *
 * The XML holds only numbers: values, and indexes into the workbook's tables of texts and styles.
 * SheetJS builds those tables from `seedCells`, in the same order.
 */
export interface SheetData {
  appendRows: (rows: CellValue[][]) => void;
  /** In A1 notation. */
  getRange: () => string;
  /** The worksheet's `<row>` elements. */
  xmlChunks: string[];
  /** One cell for each number format and each text, in order of first use. */
  seedCells: Cell[];
  /** By column. */
  maxTextLengths: number[];
}

/** `numberFormats` has each column's format code. */
export function createSheetData(numberFormats: string[]): SheetData {
  const xmlChunks: string[] = [];
  const seedCells: Cell[] = [];
  const maxTextLengths = numberFormats.map(() => 0);
  let rowCount = 0;
  // Style 0 is always General.
  let styleCount = 1;
  let textCount = 0;

  const registerFormat = memoize((numberFormat: string) => {
    if (numberFormat === 'General') return 0;
    seedCells.push({ t: 'n', v: 0, z: numberFormat });
    return styleCount++;
  });
  const registerEscapedText = memoize((escapedText: string) => {
    seedCells.push({ t: 's', v: escapedText });
    return textCount++;
  });
  const registerText = memoize((text: string) => {
    const escapedText = escapeCellText(text);
    return {
      textIndex: registerEscapedText(escapedText),
      lineCount: escapedText.split('\n').length,
    };
  });

  // A cell is `<c r="B7" s="2"><v>1.5</v></c>`. These are its parts before and after the row number.
  const columns = numberFormats.map(registerFormat).map((styleIndex, index) => ({
    index,
    tagStart: `<c r="${utils.encode_col(index)}`,
    numberTagEnd: styleIndex === 0 ? '"><v>' : `" s="${styleIndex}"><v>`,
  }));

  function serializeRow(values: CellValue[]): string {
    const rowName = String(++rowCount);
    // Joining tokens once is twice as fast as building a string for each cell.
    const tokens: (string | number)[] = [];
    let maxLineCount = 1;

    for (const { index, tagStart, numberTagEnd } of columns) {
      const value = values[index];
      if (typeof value === 'number') {
        if (!Number.isFinite(value)) continue;
        tokens.push(tagStart, rowName, numberTagEnd, value, '</v></c>');
      } else if (value) {
        const { textIndex, lineCount } = registerText(value);
        tokens.push(tagStart, rowName, '" t="s"><v>', textIndex, '</v></c>');
        maxLineCount = Math.max(maxLineCount, lineCount);
        maxTextLengths[index] = Math.max(maxTextLengths[index] ?? 0, value.length);
      }
    }
    return `<row r="${rowName}"${getHeightAttributes(maxLineCount)}>${tokens.join('')}</row>`;
  }

  function appendRows(rows: CellValue[][]): void {
    xmlChunks.push(rows.map(serializeRow).join(''));
  }

  function getRange(): string {
    return `A1:${utils.encode_col(columns.length - 1)}${rowCount}`;
  }

  return { appendRows, getRange, xmlChunks, seedCells, maxTextLengths };
}

/** At the default height, a cell with line breaks shows only its last line. */
function getHeightAttributes(lineCount: number): string {
  const heightPt = Math.min(lineCount * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT);
  return lineCount > 1 ? ` ht="${heightPt}" customHeight="1"` : '';
}
