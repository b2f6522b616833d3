import {
  HOUR_MS,
  LOG_FIELDS,
  roundTo,
  WAVE_KEYS,
  wrapDegrees,
  wrapLongitude,
  type Field,
  type Position,
} from '@seasick/core';
import { z } from 'zod';

import type { Series } from '../forecast/series';
import type { Variable } from './open-meteo-endpoints';
import { ProviderError } from './provider';

/** Open-Meteo sometimes writes a bare `nan` or `-nan`, which is not JSON. */
const NAN_TOKEN = /-?\bnan\b/g;

const responseSchema = z.object({
  latitude: z.number().finite().nullable(),
  longitude: z.number().finite().nullable(),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z
    .object({ time: z.tuple([z.number().finite()]).rest(z.number()).refine(isHourlySequence) })
    .catchall(z.array(z.number().nullable())),
});
type OpenMeteoResponse = z.infer<typeof responseSchema>;

/** Converts the body of a 200 response, or throws a `ProviderError`. */
export function parseSeries(body: string, variables: Variable[]): Series {
  const response = parseResponse(body);
  const columns = readColumns(response, variables);
  clearZeroFilledWaves(columns);
  const hasWaveData = columns.waveHeightM?.some((height) => height !== null);
  return {
    startMs: response.hourly.time[0] * 1000,
    columns,
    waveCell: hasWaveData ? readCellPosition(response) : null,
  };
}

/** An error during streaming leaves status 200 and a body that ends in plain text. */
function parseResponse(body: string): OpenMeteoResponse {
  try {
    return responseSchema.parse(JSON.parse(body.replace(NAN_TOKEN, 'null')));
  } catch (cause) {
    throw new ProviderError('invalid_response', { cause });
  }
}

function isHourlySequence(timesS: [number, ...number[]]): boolean {
  const firstHour = Math.floor((timesS[0] * 1000) / HOUR_MS);
  return timesS.every((timeS, index) => timeS * 1000 === (firstHour + index) * HOUR_MS);
}

function readColumns(response: OpenMeteoResponse, variables: Variable[]): Series['columns'] {
  const columns: Series['columns'] = {};
  for (const { key, name, unit } of variables) {
    const values = response.hourly[name];
    if (!values) continue;
    if (values.length !== response.hourly.time.length) throw new ProviderError('invalid_response');
    // A variable that the model lacks is all null, with the unit "undefined".
    if (response.hourly_units[name] !== unit && values.some((value) => value !== null)) {
      throw new ProviderError('unexpected_unit');
    }
    columns[key] = values.map((value) => normalizeReading(value, LOG_FIELDS[key]));
  }
  if (Object.keys(columns).length === 0) throw new ProviderError('invalid_response');
  return columns;
}

/** Wraps directions (360 occurs), and turns a physically impossible value into null. */
function normalizeReading(value: number | null, field: Field): number | null {
  if (value === null) return null;
  const rounded = field.isInteger ? Math.round(value) : value;
  const reading = field.quantity === 'direction' ? wrapDegrees(rounded) : rounded;
  return reading >= field.min && reading <= field.max ? reading : null;
}

/** Some wave models store missing data as zeros, which would otherwise read as a flat calm. */
function clearZeroFilledWaves(columns: Series['columns']): void {
  const periods = columns.wavePeriodS;
  if (!periods) return;
  for (const key of WAVE_KEYS) {
    columns[key] &&= columns[key].map((value, index) => (periods[index] === 0 ? null : value));
  }
}

function readCellPosition({ latitude, longitude }: OpenMeteoResponse): Position | null {
  if (latitude === null || longitude === null) return null;
  return { lat: roundTo(latitude, 4), lon: roundTo(wrapLongitude(longitude), 4) };
}
