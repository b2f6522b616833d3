import { DAY_MS, MINUTE_MS } from '../time/durations';

/** 1 January 1970 in the 1900 date system of spreadsheets. */
const UNIX_EPOCH_SERIAL = 25_569;

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const NON_XML_CHARACTER_PATTERN = /[\uD800-\uDFFF\uFFFE\uFFFF]/gu;
/** SheetJS writes a carriage return as "_x000d_", which some readers show literally. */
const CARRIAGE_RETURN_PATTERN = /\r\n?/g;
const ESCAPE_PREFIX_PATTERN = /_(?=x[\dA-Fa-f]{4}_)/g;

/**
 * The clock time at `utcOffsetMin` as a spreadsheet's day count. Milliseconds are dropped, because a
 * spreadsheet would round 23:59:59.6 into the next day.
 */
export function toDateSerial(timeMs: number, utcOffsetMin: number): number {
  const wholeSecondMs = Math.floor(timeMs / 1000) * 1000;
  return UNIX_EPOCH_SERIAL + (wholeSecondMs + utcOffsetMin * MINUTE_MS) / DAY_MS;
}

/**
 * Covers what SheetJS does not escape: characters that make the XML invalid, and literal text such as
 * "_x0041_", which an XLSX reader would decode to "A".
 */
export function escapeCellText(text: string): string {
  return text
    .replace(CARRIAGE_RETURN_PATTERN, '\n')
    .replace(NON_XML_CHARACTER_PATTERN, '\uFFFD')
    .replace(ESCAPE_PREFIX_PATTERN, '_x005F_');
}
