import type { Boat } from '../boat';
import { roundTo, toRadians } from '../numbers';
import { MS_PER_KNOT } from '../units/units';
import type { Sea } from '../weather';
import { getAngleOffBowDeg, getEncounterFrequency } from './encounter';
import type { Verdict } from './predict-comfort';
import { getSteepness, getWavelengthM } from './waves';

export type HazardKind =
  'heavySea' | 'knockdown' | 'beamSea' | 'broaching' | 'steepSea' | 'wind' | 'thunder' | 'fog';
export type HazardLevel = 'caution' | 'danger';

export interface Hazard {
  kind: HazardKind;
  level: HazardLevel;
}

/** Conditions that the score does not model. docs/model.md gives the basis of each threshold. */
export function findHazards(sea: Sea, boat: Boat): Hazard[] {
  return [...findWaveHazards(sea, boat), ...findWeatherHazards(sea)];
}

export function findWeatherHazards(weather: Pick<Sea, 'windSpeedMs' | 'wmoCode'>): Hazard[] {
  const windSpeedKn = roundTo((weather.windSpeedMs ?? 0) / MS_PER_KNOT, 2);
  const wmoCode = weather.wmoCode ?? 0;
  const hazards: Hazard[] = [];
  if (windSpeedKn >= 22)
    hazards.push({ kind: 'wind', level: windSpeedKn >= 34 ? 'danger' : 'caution' });
  if (wmoCode === 17 || wmoCode >= 95) hazards.push({ kind: 'thunder', level: 'caution' });
  if (wmoCode >= 42 && wmoCode <= 49) hazards.push({ kind: 'fog', level: 'caution' });
  return hazards;
}

/** Keeps each kind once, at its highest level, with dangers first. */
export function mergeHazards(hazards: Hazard[]): Hazard[] {
  if (hazards.length <= 1) return hazards;
  const dangers = hazards.filter(({ level }) => level === 'danger');
  const merged = new Map<HazardKind, Hazard>();
  for (const hazard of [...dangers, ...hazards]) {
    if (!merged.has(hazard.kind)) merged.set(hazard.kind, hazard);
  }
  return [...merged.values()];
}

/** A danger replaces verdicts v1 and v2. The score itself never changes. */
export function getDisplayedVerdict(verdict: Verdict, hazards: Hazard[]): Verdict | 'dangerous' {
  const isComfortable = verdict === 'v1' || verdict === 'v2';
  return isComfortable && hazards.some(({ level }) => level === 'danger') ? 'dangerous' : verdict;
}

function findWaveHazards(sea: Sea, boat: Boat): Hazard[] {
  const heightM = sea.waveHeightM;
  // Rounded so that a height exactly on a threshold, such as 1.2 m on 12 m, meets it.
  const heightToLength = roundTo(heightM / boat.lengthM, 9);
  const steepness = getSteepness(sea);
  const angleOffBowDeg = getAngleOffBowDeg(sea, boat);
  const isOnBeam = angleOffBowDeg >= 60 && angleOffBowDeg <= 120;
  const isLargeForBoat = heightM >= 1 && heightToLength >= 0.1;

  const hazards: Hazard[] = [];
  if (heightM >= 6 || heightToLength >= 0.6) {
    hazards.push({ kind: 'heavySea', level: 'danger' });
  } else if (heightM >= 3 || heightToLength >= 0.25) {
    hazards.push({ kind: 'heavySea', level: 'caution' });
  }
  if (heightToLength >= 0.3 && steepness >= 1 / 40) {
    hazards.push({ kind: 'knockdown', level: 'danger' });
  }
  if (isOnBeam && heightM >= 1 && heightToLength >= 0.15 && steepness >= 1 / 30) {
    hazards.push({ kind: 'beamSea', level: 'caution' });
  }
  if (isLargeForBoat && steepness >= 1 / 30 && isInBroachingZone(sea, boat)) {
    hazards.push({ kind: 'broaching', level: 'caution' });
  }
  if (isLargeForBoat && steepness >= 1 / 20) {
    hazards.push({ kind: 'steepSea', level: 'caution' });
  }
  return hazards;
}

/** IMO MSC.1/Circ.1228: surf-riding, or successive high waves that slowly overtake the boat. */
function isInBroachingZone(sea: Sea, boat: Boat): boolean {
  const angleOffBowDeg = getAngleOffBowDeg(sea, boat);
  const wavelengthM = getWavelengthM(sea);
  if (angleOffBowDeg <= 135 || wavelengthM < 0.8 * boat.lengthM) return false;

  const speedWithWavesKn = boat.speedKn * Math.abs(Math.cos(toRadians(angleOffBowDeg)));
  const isSurfRiding = speedWithWavesKn > 1.8 * Math.sqrt(boat.lengthM);
  const isOvertaken = speedWithWavesKn * MS_PER_KNOT < wavelengthM / sea.wavePeriodS;
  const periodRatio = (2 * Math.PI) / getEncounterFrequency(sea, boat) / sea.wavePeriodS;
  return isSurfRiding || (isOvertaken && periodRatio >= 1.8 && periodRatio <= 3);
}
