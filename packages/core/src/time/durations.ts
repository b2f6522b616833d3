export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Forecast hours are whole UTC hours, also in zones with a fractional offset. */
export function floorToHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

export function roundToHour(timeMs: number): number {
  return Math.round(timeMs / HOUR_MS) * HOUR_MS;
}

/** Clock formats drop the seconds, which would show an arrival a minute before its rounded duration. */
export function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}
