import type { Forecast, Outlook } from './api/responses';
import { roundToHour } from './time/durations';

/** The outlook's hour nearest to `timeMs`, or null if the outlook does not cover it. */
export function findForecast({ hours, ...provenance }: Outlook, timeMs: number): Forecast | null {
  const nearestHourMs = roundToHour(timeMs);
  const hour = hours.find(({ time }) => Date.parse(time) === nearestHourMs);
  return hour ? { ...hour, ...provenance } : null;
}

/** Why a forecast has no waves: the provider failed, or its model has none at that position. */
export function findMissingWavesReason(forecast: Forecast): 'unavailable' | 'noWaves' | null {
  if (forecast.unavailable.includes('marine')) return 'unavailable';
  return forecast.waveHeightM === null || forecast.wavePeriodS === 0 ? 'noWaves' : null;
}
