import type { Credit } from '../api/responses';
import type { LogFieldKey } from '../fields/fields';
import type { Position, Spot } from '../position';
import type { WeatherKey } from '../weather';

/** In UTF-16 code units, as text inputs count them. */
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 10_000;

export interface Trip {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

/** The request and the provider behind an entry's fetched values. */
export interface FetchOrigin extends Position {
  time: string;
  credit: Credit;
}

export interface LogEntry extends Spot, Record<LogFieldKey, number | null> {
  id: string;
  tripId: string;
  /** The instant, as `toISOString` writes it, so that text order is time order. */
  time: string;
  /** The offset at which the entry was written. It is always shown in that clock time. */
  utcOffsetMin: number;
  fetchedFields: WeatherKey[];
  fetchOrigin: FetchOrigin | null;
  /** Saved from a prediction, not observed. */
  isForecast: boolean;
  score: number | null;
  measurementId: string | null;
  notes: string;
  updatedAt: string;
}
