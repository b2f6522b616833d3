import type { Credit } from '../api/responses';
import { getDistanceM } from '../geo/great-circle';
import type { LogEntry } from './records';

export const PLOTTED_KEYS = ['waveHeightM', 'windSpeedMs', 'pressureHpa'] as const;
export type PlottedKey = (typeof PLOTTED_KEYS)[number];

export interface Reading {
  timeMs: number;
  value: number;
  isForecast: boolean;
}

/** Null where no observed entry supplies the figure. */
interface TripStatistics {
  /** Along great circles from entry to entry. */
  distanceM: number | null;
  maxWaveHeightM: number | null;
  maxWindSpeedMs: number | null;
}

export function listReadings(entries: LogEntry[], key: PlottedKey): Reading[] {
  return entries.flatMap(({ time, isForecast, [key]: value }) =>
    value === null ? [] : [{ timeMs: Date.parse(time), value, isForecast }],
  );
}

/** Each entry paired with the next. */
export function listTrackLegs(entries: LogEntry[]): { from: LogEntry; to: LogEntry }[] {
  return entries.flatMap((from, index) => {
    const to = entries[index + 1];
    return to ? [{ from, to }] : [];
  });
}

/** Forecast entries do not count: the boat may never have been there. */
export function getTripStatistics(entries: LogEntry[]): TripStatistics {
  const observedEntries = entries.filter(({ isForecast }) => !isForecast);
  const legs = listTrackLegs(observedEntries);
  return {
    distanceM:
      legs.length > 0 ? legs.reduce((sum, { from, to }) => sum + getDistanceM(from, to), 0) : null,
    maxWaveHeightM: findMaxValue(listReadings(observedEntries, 'waveHeightM')),
    maxWindSpeedMs: findMaxValue(listReadings(observedEntries, 'windSpeedMs')),
  };
}

/** Each provider whose values the entries still hold, once. */
export function listCredits(entries: Pick<LogEntry, 'fetchedFields' | 'fetchOrigin'>[]): Credit[] {
  const creditsByName = new Map<string, Credit>();
  for (const { fetchedFields, fetchOrigin } of entries) {
    if (fetchOrigin && fetchedFields.length > 0) {
      creditsByName.set(fetchOrigin.credit.name, fetchOrigin.credit);
    }
  }
  return [...creditsByName.values()];
}

function findMaxValue(readings: Reading[]): number | null {
  return readings.length > 0 ? Math.max(...readings.map(({ value }) => value)) : null;
}
