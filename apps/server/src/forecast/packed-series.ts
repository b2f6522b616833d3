import { HOUR_MS, type Position, type Weather, type WeatherKey } from '@seasick/core';

import type { CachedSeries } from './series';

/**
 * A series as the memory cache holds it. A typed array lives outside the JavaScript heap, which V8
 * lets grow to several times the size of its contents.
 */
export interface PackedSeries {
  fetchedAtMs: number;
  startMs: number;
  waveCell: Position | null;
  keys: WeatherKey[];
  /** One row an hour, in the order of `keys`. NaN stands for null. */
  values: Float64Array;
}

export function packSeries({ series, fetchedAtMs }: CachedSeries): PackedSeries {
  const { startMs, waveCell } = series;
  const keys = Object.keys(series.columns) as WeatherKey[];
  const columns = Object.values(series.columns);
  const values = new Float64Array(keys.length * (columns[0]?.length ?? 0));
  columns.forEach((column, keyIndex) => {
    column.forEach((value, hourIndex) => {
      values[hourIndex * keys.length + keyIndex] = value ?? NaN;
    });
  });
  return { fetchedAtMs, startMs, waveCell, keys, values };
}

/** Sets the keys of `series` on `target`, to null where it has no value at `hourMs`. */
export function copyHourValues(series: PackedSeries, hourMs: number, target: Weather): void {
  const rowOffset = ((hourMs - series.startMs) / HOUR_MS) * series.keys.length;
  series.keys.forEach((key, keyIndex) => {
    const value = series.values[rowOffset + keyIndex] ?? NaN;
    target[key] = Number.isNaN(value) ? null : value;
  });
}
