import type { WeatherKey } from '@seasick/core';

import type { ForecastPart } from '../forecast/series';

export type Origins = Record<ForecastPart, string>;

/** Open-Meteo's terms allow these hosts for non-commercial use only. */
export const FREE_ORIGINS: Origins = {
  marine: 'https://marine-api.open-meteo.com',
  atmosphere: 'https://api.open-meteo.com',
};

export const CUSTOMER_ORIGINS: Origins = {
  marine: 'https://customer-marine-api.open-meteo.com',
  atmosphere: 'https://customer-api.open-meteo.com',
};

export interface Variable {
  key: WeatherKey;
  name: string;
  /** The expected value in the response's `hourly_units`. */
  unit: string;
}

interface Endpoint {
  path: string;
  parameters: Record<string, string>;
  variables: Variable[];
}

// Days count from 00:00 UTC today. Up to 14 days and 10 variables are billed as one call.
const COMMON_PARAMETERS = {
  past_days: '2',
  forecast_days: '10',
  timeformat: 'unixtime',
  cell_selection: 'sea',
};

export const ENDPOINTS: Record<ForecastPart, Endpoint> = {
  marine: {
    path: '/v1/marine',
    parameters: COMMON_PARAMETERS,
    variables: [
      { key: 'waveHeightM', name: 'wave_height', unit: 'm' },
      { key: 'wavePeriodS', name: 'wave_period', unit: 's' },
      { key: 'waveFromDeg', name: 'wave_direction', unit: '°' },
      { key: 'seaTempC', name: 'sea_surface_temperature', unit: '°C' },
    ],
  },
  atmosphere: {
    path: '/v1/forecast',
    parameters: { ...COMMON_PARAMETERS, wind_speed_unit: 'ms' },
    variables: [
      { key: 'airTempC', name: 'temperature_2m', unit: '°C' },
      { key: 'windSpeedMs', name: 'wind_speed_10m', unit: 'm/s' },
      { key: 'windFromDeg', name: 'wind_direction_10m', unit: '°' },
      { key: 'windGustMs', name: 'wind_gusts_10m', unit: 'm/s' },
      { key: 'pressureHpa', name: 'pressure_msl', unit: 'hPa' },
      { key: 'cloudCoverPct', name: 'cloud_cover', unit: '%' },
      { key: 'wmoCode', name: 'weather_code', unit: 'wmo code' },
    ],
  },
};
