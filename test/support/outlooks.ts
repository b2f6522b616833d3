import { HOUR_MS } from '@seasick/core';

/** A gentle breeze and 1 m at 8 s from the north, which scores 8.1 on a stopped 12 m monohull. */
export function buildWeather(overrides = {}) {
  return {
    waveHeightM: 1,
    wavePeriodS: 8,
    waveFromDeg: 0,
    windSpeedMs: 6.2,
    windGustMs: 9,
    windFromDeg: 245,
    seaTempC: 14.1,
    airTempC: 17.2,
    pressureHpa: 1015,
    cloudCoverPct: 60,
    wmoCode: 2,
    ...overrides,
  };
}

export const NO_WAVES = { waveHeightM: null, wavePeriodS: null, waveFromDeg: null };

function buildProvenance(fetchedAt) {
  return { credit: { name: 'Test data', url: null }, fetchedAt, waveCell: null, unavailable: [] };
}

export function buildForecast(overrides = {}) {
  const time = '2027-06-01T14:00:00Z';
  return { time, ...buildProvenance(time), ...buildWeather(overrides) };
}

/** `getOverrides` receives the number of hours since `startMs`. */
export function buildOutlook(startMs, getOverrides = () => ({}), hourCount = 169) {
  return {
    ...buildProvenance(new Date(startMs).toISOString()),
    hours: Array.from({ length: hourCount }, (_, index) => ({
      time: new Date(startMs + index * HOUR_MS).toISOString(),
      ...buildWeather(getOverrides(index)),
    })),
  };
}
