import { normalizeNumerals } from '../fields/parse-decimal';
import type { Position } from '../position';

export type PositionError =
  | 'invalidFormat'
  | 'ambiguousPair'
  | 'unknownLetter'
  | 'signAndLetter'
  | 'minutesOutOfRange'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange';

interface ParseFailure {
  ok: false;
  error: PositionError;
}

type CoordinateResult = { ok: true; valueDeg: number } | ParseFailure;
export type PositionResult = { ok: true; position: Position } | ParseFailure;

const AXIS_RULES = {
  lat: { letters: 'NS', limitDeg: 90, rangeError: 'latitudeOutOfRange' },
  lon: { letters: 'EW', limitDeg: 180, rangeError: 'longitudeOutOfRange' },
} as const;

const MAX_TEXT_LENGTH = 200;
const NUMBER = String.raw`(\d+(?:\.\d+)?)(?![\d.])`;
/** Groups: leading letter, sign, degrees, minutes, seconds, trailing letter. */
const COORDINATE = new RegExp(
  `^([NESW]?) ?([+-]?) ?${NUMBER} ?°?(?: ?${NUMBER} ?'?(?: ?${NUMBER} ?"?)?)? ?([NESW]?)$`,
);

/** "50 46.1" is either 50°46.1′ with no longitude, or 50°N 46.1°E. */
const AMBIGUOUS_PAIR = /^[+-]?\d+ [0-5]?\d(\.\d+)?$/;

/** Ways to split a position into two coordinates, the most explicit first. */
const COORDINATE_PAIRS = [
  /^([NESW][^NESW]+?)[ ,]*([NESW][^NESW]+)$/, // N50 30 W1 18
  /^([^NESW]+[NESW])[ ,]*([^NESW]+[NESW])$/, // 50 30N 1 18W
  /^([^NESW,]+),([^NESW,]+)$/, // 50.5, -1.3
  /^([^NESW]+) ([+-][^NESW]+)$/, // 50 30 -1 18
  /^([^NESW]+[ °'"])([\d.]+ ?°[^NESW]*)$/, // 50°30' 1°18'
  /^([+-]?[\d.]+) ([\d.]+)$/, // 50.5 1.3
  /^([+-]?\d+ [\d.]+) (\d+ [\d.]+)$/, // 50 30 1 18
  /^([+-]?\d+ \d+ [\d.]+) (\d+ \d+ [\d.]+)$/, // 50 30 00 1 18 00
];

function createFailure(error: PositionError): ParseFailure {
  return { ok: false, error };
}

/** Reduces the symbols of keyboards, word processors and NAVTEX messages to one spelling each. */
function normalizeNotation(text: string): string {
  return normalizeNumerals(text)
    .replace(/[nesw]/g, (letter) => letter.toUpperCase())
    .replace(/[º˚*]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[‐‑–—]/g, '-')
    .replace(/\d+\.\d+|\d+,\d+(?![\d.])/g, (decimal) => decimal.replace(',', '.'))
    .replace(/[;/،؛]/g, ',')
    .replace(/[\s:()[\]]+/g, ' ')
    .replace(/(\d)-(?=[\d.-]+ ?[NESW])/g, '$1 ')
    .trim();
}

function readCoordinate(notation: string, axis: keyof Position): CoordinateResult {
  const match = COORDINATE.exec(notation.trim());
  if (!match) return createFailure('invalidFormat');
  const [, leadingLetter = '', sign, degrees = '', minutes, seconds, trailingLetter = ''] = match;
  const { letters, limitDeg, rangeError } = AXIS_RULES[axis];
  const letter = leadingLetter + trailingLetter;
  const hasInnerFraction =
    (minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'));

  if (hasInnerFraction || letter.length > 1 || !letters.includes(letter)) {
    return createFailure('invalidFormat');
  }
  if (letter && sign) return createFailure('signAndLetter');
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return createFailure('minutesOutOfRange');

  const magnitudeDeg = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  if (magnitudeDeg > limitDeg) return createFailure(rangeError);
  const isNegative = sign === '-' || letter === 'S' || letter === 'W';
  // Subtracting from 0 avoids −0.
  return { ok: true, valueDeg: isNegative ? 0 - magnitudeDeg : magnitudeDeg };
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. Hemispheres are
 * signs or the letters N, E, S and W. Latitude comes first unless the letters say otherwise.
 */
export function parsePosition(text: string): PositionResult {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('invalidFormat');
  const notation = normalizeNotation(text);
  // O is east in German and west in French, and Greek Ν is south, so no other letter is guessed.
  if (/(?![NESW])\p{L}/u.test(notation)) return createFailure('unknownLetter');
  if (AMBIGUOUS_PAIR.test(notation)) return createFailure('ambiguousPair');

  const [, first, second] = COORDINATE_PAIRS.map((pair) => pair.exec(notation)).find(Boolean) ?? [];
  if (first === undefined || second === undefined) return createFailure('invalidFormat');

  const isLongitudeFirst = /[EW]/.test(first);
  const lat = readCoordinate(isLongitudeFirst ? second : first, 'lat');
  if (!lat.ok) return lat;
  const lon = readCoordinate(isLongitudeFirst ? first : second, 'lon');
  if (!lon.ok) return lon;
  return { ok: true, position: { lat: lat.valueDeg, lon: lon.valueDeg } };
}
