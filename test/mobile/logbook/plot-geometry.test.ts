import { getPlotPaths } from '../../../apps/mobile/src/features/logbook/trip/plot-geometry';

function getLinePath(key, values, timesMs) {
  const readings = values.map((value, index) => ({
    value,
    timeMs: timesMs[index],
    isForecast: false,
  }));
  return getPlotPaths(key, readings, [timesMs[0], timesMs.at(-1)]).line;
}

// The drawing area spans x = 5 to 315 and y = 5 to 59.
test('spaces readings by time, with higher waves nearer the top', () => {
  expect(getLinePath('waveHeightM', [0, 1, 2], [0, 1, 10])).toBe('M5,59L36,32L315,5');
});

test('draws a change of 1 hPa as a tenth of the height', () => {
  expect(getLinePath('pressureHpa', [1013, 1012], [0, 1])).toBe('M5,29.3L315,34.7');
});

test('draws identical readings at one instant without dividing by zero', () => {
  expect(getLinePath('windSpeedMs', [0, 0], [0, 0])).toBe('M160,59L160,59');
});
