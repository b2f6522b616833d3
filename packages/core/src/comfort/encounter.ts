import type { Boat } from '../boat';
import { toRadians, wrapDegrees } from '../numbers';
import { MS_PER_KNOT } from '../units/units';
import type { Sea } from '../weather';
import { GRAVITY_MS2 } from './waves';

const MIN_ENCOUNTER_FREQUENCY_RAD_S = 0.05;

/** Sectors of 45°, clockwise from the bow. */
const WAVE_SECTORS = [
  'ahead',
  'starboardBow',
  'starboardBeam',
  'starboardQuarter',
  'astern',
  'portQuarter',
  'portBeam',
  'portBow',
] as const;
export type WaveSector = (typeof WAVE_SECTORS)[number];

export function getWaveSector(waveFromDeg: number, headingDeg: number): WaveSector {
  // Index 8 is the port half of the bow sector.
  return WAVE_SECTORS[Math.round(wrapDegrees(waveFromDeg - headingDeg) / 45)] ?? 'ahead';
}

/** μ folded into 0–180°: 0 is head seas, 180 is following seas, on either side. */
export function getAngleOffBowDeg(sea: Sea, boat: Boat): number {
  const angleDeg = wrapDegrees(boat.headingDeg - sea.waveFromDeg);
  return Math.min(angleDeg, 360 - angleDeg);
}

/** ωe = |ω + ω²·V·cos μ / g|, in rad/s. */
export function getEncounterFrequency(sea: Sea, boat: Boat): number {
  const frequency = (2 * Math.PI) / sea.wavePeriodS;
  const closingSpeedMs =
    boat.speedKn * MS_PER_KNOT * Math.cos(toRadians(getAngleOffBowDeg(sea, boat)));
  const encounterFrequency = frequency + (frequency ** 2 * closingSpeedMs) / GRAVITY_MS2;
  return Math.max(Math.abs(encounterFrequency), MIN_ENCOUNTER_FREQUENCY_RAD_S);
}
