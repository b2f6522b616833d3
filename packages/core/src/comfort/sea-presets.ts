/** The middle of each Douglas band, with the mean period that buoys typically report at that height. */
export const SEA_PRESETS = {
  smooth: { waveHeightM: 0.3, wavePeriodS: 4.5 },
  slight: { waveHeightM: 0.9, wavePeriodS: 6 },
  moderate: { waveHeightM: 1.9, wavePeriodS: 7 },
  rough: { waveHeightM: 3.2, wavePeriodS: 8 },
};
