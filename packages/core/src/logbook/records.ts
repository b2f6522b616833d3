import type { Credit } from '../api/responses';
import type { LogFieldKey } from '../fields/fields';
import type { Position, Spot } from '../position';
import type { WeatherKey } from '../weather';

export interface Trip {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export interface LogEntry extends Spot, Record<LogFieldKey, number | null> {
  id: string;
  tripId: string;
  /** The instant, as `toISOString` writes it, so that text order is time order. */
  time: string;
  /** The offset at which the entry was written. It is always shown in that clock time. */
  utcOffsetMin: number;
  fetchedFields: WeatherKey[];
  /** The request and the provider behind `fetchedFields`. */
  fetchOrigin: (Position & { time: string; credit: Credit }) | null;
  /** Saved from a prediction, not observed. */
  isForecast: boolean;
  score: number | null;
  measurementId: string | null;
  notes: string;
  updatedAt: string;
}
