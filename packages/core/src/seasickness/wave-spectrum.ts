import { toRadians } from '../numbers';
import type { Waves } from '../weather';

interface SpectrumBand {
  /** ω, in rad/s. */
  frequency: number;
  /** S(ω)·dω. */
  varianceM2: number;
}

const BAND_COUNT = 48;
const MAX_FREQUENCY_RAD_S = 6.3;
const MEAN_TO_PEAK_PERIOD = 0.857;

/** cos² spreading over ±90°, in steps of 15°. The weights sum to 1. */
export const DIRECTIONAL_SPREAD = [-75, -60, -45, -30, -15, 0, 15, 30, 45, 60, 75].map(
  (offsetDeg) => ({
    offsetDeg,
    weight: Math.cos(toRadians(offsetDeg)) ** 2 / 6,
  }),
);

/** Bretschneider: S(ω) = 5/16 · H²ωp⁴/ω⁵ · exp(−1.25·(ωp/ω)⁴), in log-spaced bands from ωp/2. */
export function getWaveSpectrum({ waveHeightM, wavePeriodS }: Waves): SpectrumBand[] {
  const peakFrequency = (2 * Math.PI * MEAN_TO_PEAK_PERIOD) / wavePeriodS;
  const minFrequency = peakFrequency / 2;
  const logStep = Math.max(0, Math.log(MAX_FREQUENCY_RAD_S / minFrequency)) / BAND_COUNT;

  return Array.from({ length: BAND_COUNT }, (_, index) => {
    const frequency = minFrequency * Math.exp((index + 0.5) * logStep);
    const shape = (peakFrequency / frequency) ** 4;
    const density = (5 / 16) * waveHeightM ** 2 * (shape / frequency) * Math.exp(-1.25 * shape);
    return { frequency, varianceM2: density * frequency * logStep };
  });
}
