import { type Boat, BOAT_TYPE_FACTORS } from '../boat';
import { getAngleOffBowDeg } from '../comfort/encounter';
import { GRAVITY_MS2 } from '../comfort/waves';
import { toRadians } from '../numbers';
import { MS_PER_KNOT } from '../units/units';
import type { Sea } from '../weather';
import { DIRECTIONAL_SPREAD, getWaveSpectrum } from './wave-spectrum';
import { getSicknessWeight } from './weighting';

export interface BoatMotion {
  rmsAccelMs2: number;
  /** The same acceleration, weighted by Wf. */
  sickeningRmsMs2: number;
}

/** The box that approximates the underwater body. */
interface Hull {
  waterlineM: number;
  beamM: number;
  draftM: number;
}

/** Vertical acceleration on board: the wave spectrum, integrated through the hull's heave response. */
export function boatMotion(sea: Sea, boat: Boat): BoatMotion {
  if (sea.waveHeightM === 0) return { rmsAccelMs2: 0, sickeningRmsMs2: 0 };

  const hull = estimateHull(boat.lengthM);
  const speedMs = boat.speedKn * MS_PER_KNOT;
  const spectrum = getWaveSpectrum(sea);
  let variance = 0;
  let sickeningVariance = 0;

  for (const { offsetDeg, weight } of DIRECTIONAL_SPREAD) {
    const cosAngle = Math.cos(toRadians(getAngleOffBowDeg(sea, boat) + offsetDeg));
    for (const { frequency, varianceM2 } of spectrum) {
      const dopplerFactor = Math.max(
        Math.abs(1 + (frequency * speedMs * cosAngle) / GRAVITY_MS2),
        0.001,
      );
      const encounterFrequency = dopplerFactor * frequency;
      const heave = getHeaveResponse(hull, frequency ** 2 / GRAVITY_MS2, dopplerFactor, cosAngle);
      const accelResponse = BOAT_TYPE_FACTORS[boat.type] * heave * encounterFrequency ** 2;
      const bandVariance = weight * accelResponse ** 2 * varianceM2;
      variance += bandVariance;
      sickeningVariance +=
        bandVariance * getSicknessWeight(encounterFrequency / (2 * Math.PI)) ** 2;
    }
  }
  return { rmsAccelMs2: Math.sqrt(variance), sickeningRmsMs2: Math.sqrt(sickeningVariance) };
}

/** Assumed proportions, scaled from a 12 m yacht. */
function estimateHull(lengthM: number): Hull {
  return {
    waterlineM: 0.88 * lengthM,
    beamM: 1.485 * (lengthM / 12) ** 0.7,
    draftM: 0.65 * (lengthM / 12) ** 0.9,
  };
}

/** Heave per unit of wave amplitude: the closed form of Jensen, Mansour and Olsen (2004). */
function getHeaveResponse(
  hull: Hull,
  waveNumber: number,
  dopplerFactor: number,
  cosAngle: number,
): number {
  const beam = waveNumber * hull.beamM;
  const draft = waveNumber * hull.draftM;
  const dopplerSquared = dopplerFactor ** 2;
  const radiatedAmplitude =
    2 * Math.sin((beam * dopplerSquared) / 2) * Math.exp(-draft * dopplerSquared);
  const damping = radiatedAmplitude ** 2 / (beam * dopplerSquared);

  // A hull that spans several waves averages them out.
  const halfLengthPhase = (Math.abs(waveNumber * cosAngle) * hull.waterlineM) / 2;
  const lengthFilter = halfLengthPhase === 0 ? 1 : Math.sin(halfLengthPhase) / halfLengthPhase;

  const forcing = Math.exp(-draft) * lengthFilter * Math.hypot(1 - draft, damping / dopplerFactor);
  return forcing / Math.hypot(1 - 2 * draft * dopplerSquared, damping);
}
