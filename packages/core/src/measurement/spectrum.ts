import { type MotionSample, SAMPLE_RATE_HZ } from './samples';

interface SpectrumOptions {
  maxFrequencyHz: number;
  /** The Tukey window's α: the fraction of the signal that is tapered. 0 is no window. */
  taperFraction: number;
}

interface SpectrumBin {
  frequencyHz: number;
  variance: number;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Interpolates `getValue` linearly to `SAMPLE_RATE_HZ`, by timestamp. */
export function resampleSignal(
  samples: MotionSample[],
  getValue: (sample: MotionSample) => number,
): number[] {
  const signal: number[] = [];
  const startS = samples[0]?.timeS ?? 0;
  const getNextTimeS = (): number => startS + signal.length / SAMPLE_RATE_HZ;
  samples.forEach((before, index) => {
    const after = samples[index + 1];
    while (after && getNextTimeS() < after.timeS) {
      const fraction = (getNextTimeS() - before.timeS) / (after.timeS - before.timeS);
      signal.push(getValue(before) * (1 - fraction) + getValue(after) * fraction);
    }
  });
  return signal;
}

/** The variance in each DFT bin above 0 Hz, 2|Xk|² / (N Σw²), of a signal at `SAMPLE_RATE_HZ`. */
export function computeSpectrum(
  signal: number[],
  { maxFrequencyHz, taperFraction }: SpectrumOptions,
): SpectrumBin[] {
  const getWeight = (index: number): number =>
    getTukeyWeight(index / (signal.length - 1), taperFraction);
  const weights = signal.map((_, index) => getWeight(index));
  const mean = getSum(signal.map((value, index) => value * getWeight(index))) / getSum(weights);
  const windowedSignal = signal.map((value, index) => (value - mean) * getWeight(index));
  const scale = 2 / (signal.length * getSum(weights.map((weight) => weight ** 2)));

  // A run needs about 60 bins, too few to call for an FFT.
  const binWidthHz = SAMPLE_RATE_HZ / signal.length;
  return Array.from({ length: Math.floor(maxFrequencyHz / binWidthHz) }, (_, index) => {
    const frequencyHz = (index + 1) * binWidthHz;
    return { frequencyHz, variance: scale * computeDftPower(windowedSignal, frequencyHz) };
  });
}

/** `position` runs from 0 to 1 along the signal. */
function getTukeyWeight(position: number, taperFraction: number): number {
  const edgeDistance = Math.min(position, 1 - position);
  if (edgeDistance >= taperFraction / 2) return 1;
  return (1 - Math.cos((2 * Math.PI * edgeDistance) / taperFraction)) / 2;
}

function computeDftPower(signal: number[], frequencyHz: number): number {
  const stepRad = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  let real = 0;
  let imaginary = 0;
  signal.forEach((value, index) => {
    real += value * Math.cos(stepRad * index);
    imaginary -= value * Math.sin(stepRad * index);
  });
  return real ** 2 + imaginary ** 2;
}
