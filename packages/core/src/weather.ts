export const WAVE_KEYS = ['waveHeightM', 'wavePeriodS', 'waveFromDeg'] as const;
export type WaveKey = (typeof WAVE_KEYS)[number];

/** The values that a forecast supplies. */
export const WEATHER_KEYS = [
  ...WAVE_KEYS,
  'windSpeedMs',
  'windGustMs',
  'windFromDeg',
  'seaTempC',
  'airTempC',
  'pressureHpa',
  'cloudCoverPct',
  'wmoCode',
] as const;
export type WeatherKey = (typeof WEATHER_KEYS)[number];

/** Null is unknown, never zero. */
export type Weather = Record<WeatherKey, number | null>;

/** The input of the comfort, hazard and motion models. */
export interface Sea {
  /** Significant height. */
  waveHeightM: number;
  /** Mean period. */
  wavePeriodS: number;
  /** The true direction that the waves come from. */
  waveFromDeg: number;
  windSpeedMs?: number | null;
  wmoCode?: number | null;
}

export function hasWaves<T extends Weather>(weather: T): weather is T & Sea {
  return (
    weather.waveHeightM !== null && weather.wavePeriodS !== null && weather.waveFromDeg !== null
  );
}
