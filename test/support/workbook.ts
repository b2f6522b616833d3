import ExcelJS from 'exceljs';

/** Reads with exceljs, which shares no code with the library that writes the export. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const [logSheet, creditSheet] = workbook.worksheets;
  // exceljs numbers rows and columns from 1.
  const [headers, ...rows] = logSheet
    .getSheetValues()
    .slice(1)
    .map((values) => values.slice(1));
  return {
    logSheet,
    creditSheet,
    headers,
    /** One object a row, keyed by header. A blank cell is undefined. */
    records: rows.map((values) =>
      Object.fromEntries(headers.map((header, index) => [header, values[index]])),
    ),
  };
}
