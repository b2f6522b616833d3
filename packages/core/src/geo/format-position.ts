import type { Position } from '../position';

const TENTH_MINUTES_PER_DEGREE = 600;

const AXIS_FORMATS = {
  lat: { degreeDigits: 2, positiveLetter: 'N', negativeLetter: 'S' },
  lon: { degreeDigits: 3, positiveLetter: 'E', negativeLetter: 'W' },
};

/** Degrees and decimal minutes, as on a chart plotter: `001°17.9′W`. */
export function formatCoordinate(valueDeg: number, axis: keyof Position): string {
  const { degreeDigits, positiveLetter, negativeLetter } = AXIS_FORMATS[axis];
  // Rounding before the split carries 59.99′ into the degrees.
  const tenthMinutes = Math.round(Math.abs(valueDeg) * TENTH_MINUTES_PER_DEGREE);
  const degrees = String(Math.floor(tenthMinutes / TENTH_MINUTES_PER_DEGREE));
  const minutes = ((tenthMinutes % TENTH_MINUTES_PER_DEGREE) / 10).toFixed(1);
  const letter = valueDeg < 0 && tenthMinutes > 0 ? negativeLetter : positiveLetter;
  return `${degrees.padStart(degreeDigits, '0')}°${minutes.padStart(4, '0')}′${letter}`;
}

/** `50°46.1′N 001°17.9′W`. Right-to-left text must wrap it in a left-to-right isolate. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatCoordinate(lat, 'lat')} ${formatCoordinate(lon, 'lon')}`;
}
