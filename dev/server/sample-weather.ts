import {
  clamp,
  DAY_MS,
  HOUR_MS,
  roundTo,
  toRadians,
  wrapDegrees,
  type Position,
  type WeatherKey,
} from '@seasick/core';

/** A depression passes every spot this often, so that any week has a gale and a calm. */
const DEPRESSION_PERIOD_DAYS = 5.5;
const WAVE_LAG_MS = 3 * HOUR_MS;

/** Synthetic weather: a pure function that is continuous in position and time. */
export function getSampleWeather(position: Position, timeMs: number): Record<WeatherKey, number> {
  const storminess = getStorminess(position, timeMs);
  const wind = getWind(position, timeMs);
  const waves = getWaves(position, timeMs);
  const seaTempC = -1 + 29 * Math.cos(toRadians(position.lat)) ** 2;
  const solarHour = timeMs / HOUR_MS + position.lon / 15;
  const diurnalC = 1.5 * Math.cos((2 * Math.PI * (solarHour - 15)) / 24);
  const fairCloudPct = 30 + 30 * Math.sin(getPhase(position, timeMs, 1.3));
  const cloudCoverPct = Math.round(clamp(fairCloudPct + 160 * storminess, 0, 100));
  return {
    waveHeightM: roundTo(waves.heightM, 2),
    wavePeriodS: roundTo(waves.periodS, 1),
    waveFromDeg: wrapDegrees(Math.round(waves.fromDeg)),
    windSpeedMs: roundTo(wind.speedMs, 1),
    windGustMs: roundTo(0.8 + 1.3 * wind.speedMs, 1),
    windFromDeg: wrapDegrees(Math.round(wind.fromDeg)),
    seaTempC: roundTo(seaTempC, 1),
    airTempC: roundTo(seaTempC + diurnalC - 2.5 * storminess, 1),
    pressureHpa: roundTo(1024 - 34 * Math.sqrt(storminess), 1),
    cloudCoverPct,
    wmoCode: getWmoCode(position, timeMs, cloudCoverPct),
  };
}

/** The phase in radians of a pattern that travels east. It repeats every 60° of longitude. */
function getPhase({ lat, lon }: Position, timeMs: number, periodDays: number): number {
  return 2 * Math.PI * (timeMs / (periodDays * DAY_MS) - lon / 60 + lat / 75);
}

/** 1 at the height of the gale, and near 0 for half of the cycle. */
function getStorminess(position: Position, timeMs: number): number {
  return Math.cos(getPhase(position, timeMs, DEPRESSION_PERIOD_DAYS) / 2) ** 10;
}

function getWind(position: Position, timeMs: number): { speedMs: number; fromDeg: number } {
  const breezeMs = 4 + 1.5 * Math.sin(getPhase(position, timeMs, 1.7));
  const veerDeg = 55 * Math.sin(getPhase(position, timeMs, DEPRESSION_PERIOD_DAYS));
  return { speedMs: breezeMs + 15.5 * getStorminess(position, timeMs), fromDeg: 245 + veerDeg };
}

/** A wind sea that lags the wind, plus a low swell. Their energies (height squared) add up. */
function getWaves(
  position: Position,
  timeMs: number,
): { heightM: number; periodS: number; fromDeg: number } {
  const wind = getWind(position, timeMs - WAVE_LAG_MS);
  const windSeaHeightM = 0.03 * wind.speedMs ** 1.7;
  const windSeaPeriodS = 2 + 2.9 * Math.sqrt(windSeaHeightM);
  const swellHeightM = 0.4 + 0.2 * Math.sin(getPhase(position, timeMs, 3.1));
  const swellPeriodS = 6 + 5 * swellHeightM;
  const swellFromDeg = 270;
  const heightM = Math.hypot(windSeaHeightM, swellHeightM);
  const windSeaShare = (windSeaHeightM / heightM) ** 2;
  return {
    heightM,
    periodS: swellPeriodS + windSeaShare * (windSeaPeriodS - swellPeriodS),
    fromDeg: swellFromDeg + windSeaShare * (wind.fromDeg - swellFromDeg),
  };
}

function getWmoCode(position: Position, timeMs: number, cloudCoverPct: number): number {
  const phase = getPhase(position, timeMs, DEPRESSION_PERIOD_DAYS);
  const storminess = getStorminess(position, timeMs);
  const isBehindFront = Math.sin(phase) > 0;
  if (storminess > 0.95) return isBehindFront ? 95 : 65; // Thunderstorm, or heavy rain
  if (storminess > 0.6) return isBehindFront ? 81 : 63; // Moderate showers, or rain
  if (storminess > 0.35) return isBehindFront ? 80 : 51; // Slight showers, or drizzle
  if (Math.cos(phase) < -0.995) return 45; // Fog, at the centre of the high
  // Codes 0 to 3 count the cloud thresholds reached.
  return [20, 50, 80].filter((thresholdPct) => cloudCoverPct >= thresholdPct).length;
}
