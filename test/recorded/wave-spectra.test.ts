import { getSicknessWeight } from '@seasick/core';

import { getWaveSpectrum } from '../../packages/core/src/seasickness/wave-spectrum';
import { readCsvRecording } from './recordings';

/** The Wf-weighted RMS acceleration of the sea surface itself, with no hull. */
function estimateSurfaceAccel(waveHeightM, wavePeriodS) {
  const variances = getWaveSpectrum({ waveHeightM, wavePeriodS }).map(
    ({ frequency, varianceM2 }) =>
      varianceM2 * (frequency ** 2 * getSicknessWeight(frequency / (2 * Math.PI))) ** 2,
  );
  return Math.sqrt(variances.reduce((sum, variance) => sum + variance));
}

test('spectrum and weighting have a median error of at most 10% against 432 measured spectra', () => {
  const errors = readCsvRecording('buoys/cdip_spectra_summary.csv')
    .map((row) => Math.abs(estimateSurfaceAccel(row.hs_m, row.te_s) / row.wf_rms_ms2 - 1))
    .sort((a, b) => a - b);
  expect(errors).toHaveLength(432);
  expect(errors[216]).toBeLessThanOrEqual(0.1);
});
