import type { Position, WeatherKey } from '@seasick/core';

/** A spot's forecast has two parts. Each costs one provider call, and is cached on its own. */
export const FORECAST_PARTS = ['marine', 'atmosphere'] as const;
export type ForecastPart = (typeof FORECAST_PARTS)[number];

export interface Series {
  /** The time of index 0 of every column: a whole UTC hour. */
  startMs: number;
  /** One value an hour. An absent column is null at every hour. */
  columns: Partial<Record<WeatherKey, (number | null)[]>>;
  /** The centre of the wave model's cell, or null when the series has no waves. */
  waveCell: Position | null;
}

export interface CachedSeries {
  series: Series;
  fetchedAtMs: number;
}

export interface SeriesKey {
  part: ForecastPart;
  /** Rounded by `roundPosition`. */
  position: Position;
}
