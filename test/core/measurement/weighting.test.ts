import { getSicknessWeight } from '@seasick/core';

// ISO 8041-1's table of Wf, by the index n of the third-octave band centred on 10^(n/10) Hz.
test.each([
  [-13, 0.1575],
  [-12, 0.2675],
  [-11, 0.4537],
  [-10, 0.6951],
  [-9, 0.9],
  [-8, 1.004],
  [-7, 0.9928],
  [-6, 0.8501],
  [-5, 0.6149],
  [-4, 0.3884],
  [-3, 0.2225],
  [-2, 0.1157],
  [-1, 0.05434],
  [0, 0.02352],
])('Wf in band %i is within 0.1% of the standard’s %f', (bandIndex, expectedWeight) => {
  const weight = getSicknessWeight(10 ** (bandIndex / 10));
  expect(Math.abs(weight / expectedWeight - 1)).toBeLessThan(0.001);
});
