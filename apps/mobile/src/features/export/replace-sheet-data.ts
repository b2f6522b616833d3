import { CFB } from 'xlsx/dist/xlsx.mini.min';

import type { SheetData } from './sheet-data';

const FIRST_SHEET_PATH = '/xl/worksheets/sheet1.xml';
const SHEET_DATA_PATTERN = /<sheetData>.*<\/sheetData>/;
/** The sheet's extent, as `<dimension>` and `<ignoredError>` state it. */
const SHEET_RANGE_PATTERN = /A1:[A-Z]+\d+/g;

/** Swaps the seed cells for the real rows. `CFB` is SheetJS's library for ZIP and other archives. */
export function replaceFirstSheetData(
  workbookBytes: Uint8Array,
  { xmlChunks, getRange }: SheetData,
): Uint8Array<ArrayBuffer> {
  const archive = CFB.read(workbookBytes, { type: 'buffer' });
  const seedXml = new TextDecoder().decode(CFB.find(archive, FIRST_SHEET_PATH).content);
  const [prefix, suffix] = seedXml
    .replace(SHEET_RANGE_PATTERN, getRange())
    .split(SHEET_DATA_PATTERN);
  const xml = encodeAscii([`${prefix}<sheetData>`, ...xmlChunks, `</sheetData>${suffix}`]);
  CFB.utils.cfb_add(archive, FIRST_SHEET_PATH, xml);
  // SheetJS writes no modification times. Read and written again, they would become invalid dates.
  for (const file of archive.FileIndex) delete file.mt;
  return CFB.write(archive, { fileType: 'zip', type: 'buffer' });
}

/** A sheet's XML is ASCII, because its texts are in another file of the archive. */
function encodeAscii(chunks: string[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  const encoder = new TextEncoder();
  let offset = 0;
  for (const chunk of chunks) offset += encoder.encodeInto(chunk, bytes.subarray(offset)).written;
  return bytes;
}
