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

export interface Waves {
  /** Significant height. */
  waveHeightM: number;
  /** Mean period. It may be 0 only when the height is 0. */
  wavePeriodS: number;
  /** The true direction that the waves come from. */
  waveFromDeg: number;
}

/** The input of the comfort, hazard and motion models. */
export interface Sea extends Waves {
  windSpeedMs?: number | null;
  wmoCode?: number | null;
}

/** A forecast period of 0 is how wave models mark land and ice, not a flat calm. */
export function hasWaves<T extends Weather>(weather: T): weather is T & Waves {
  return (
    weather.waveHeightM !== null && weather.waveFromDeg !== null && (weather.wavePeriodS ?? 0) > 0
  );
}
