import type { Waves } from '../weather';

type WaveSize = Pick<Waves, 'waveHeightM' | 'wavePeriodS'>;

export const GRAVITY_MS2 = 9.81;

/** Waves break before they get this steep. */
const MAX_STEEPNESS = 1 / 7;

/** Deep water: λ = gT²/2π. */
export function getWavelengthM(waves: WaveSize): number {
  return (GRAVITY_MS2 * waves.wavePeriodS ** 2) / (2 * Math.PI);
}

export function getSteepness(waves: WaveSize): number {
  return waves.waveHeightM === 0 ? 0 : waves.waveHeightM / getWavelengthM(waves);
}

export function isImpossibleSea(waves: WaveSize): boolean {
  return getSteepness(waves) > MAX_STEEPNESS;
}
