import type { Forecast } from '../api/responses';
import { findMissingWavesReason } from '../forecast';
import { getDistanceM } from '../geo/great-circle';
import { HOUR_MS } from '../time/durations';
import { type Weather, WEATHER_KEYS, type WeatherKey } from '../weather';
import { type EntryDraft, replaceInputs } from './entry-draft';
import type { FetchOrigin } from './records';

export type FetchRequest = Omit<FetchOrigin, 'credit'>;

const MAX_FETCH_DISTANCE_M = 5000;
const NO_WAVES = { waveHeightM: null, wavePeriodS: null, waveFromDeg: null };

/** Fills blank fields and refreshes fetched ones. Typed text, valid or not, is never replaced. */
export function mergeForecast(
  draft: EntryDraft,
  forecast: Forecast,
  request: FetchRequest,
): EntryDraft {
  const weather: Weather = findMissingWavesReason(forecast)
    ? { ...forecast, ...NO_WAVES }
    : forecast;
  // After a partial provider failure, null means unknown and must not erase an earlier value.
  const retainedKeys =
    forecast.unavailable.length > 0
      ? draft.fetchedFields.filter((key) => weather[key] === null)
      : [];
  const fetchableKeys = WEATHER_KEYS.filter((key) => isFetchable(draft, key));
  const changes = fetchableKeys
    .filter((key) => !retainedKeys.includes(key))
    .map((key) => [key, { value: weather[key] }] as const);

  const merged = replaceInputs(draft, Object.fromEntries(changes));
  return {
    ...merged,
    fetchedFields: fetchableKeys.filter((key) => merged.inputs[key].value !== null),
    fetchOrigin:
      retainedKeys.length > 0 && draft.fetchOrigin
        ? draft.fetchOrigin
        : { ...request, credit: forecast.credit },
  };
}

/** Whether the entry is now over an hour or 5 km from the request behind its fetched values. */
export function isFetchOutdated({
  fetchedFields,
  fetchOrigin,
  time,
  position,
}: EntryDraft): boolean {
  if (fetchOrigin === null || fetchedFields.length === 0) return false;
  if (Math.abs(Date.parse(time) - Date.parse(fetchOrigin.time)) > HOUR_MS) return true;
  return position !== null && getDistanceM(position, fetchOrigin) > MAX_FETCH_DISTANCE_M;
}

function isFetchable({ inputs, fetchedFields }: EntryDraft, key: WeatherKey): boolean {
  const { value, typed } = inputs[key];
  const isBlank = value === null && !typed?.text.trim();
  return isBlank || fetchedFields.includes(key);
}
