import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildOutlook } from '../support/outlooks';
import { renderApp } from './render-app';

const NOW_MS = Date.parse('2027-07-01T09:00Z');
const STORM = { waveHeightM: 7, windSpeedMs: 25 };

test("the week's hazard bars refer to patterns that the native SVG defines", async () => {
  await renderApp({
    getNowMs: () => NOW_MS,
    outlookSource: { getOutlook: async () => buildOutlook(NOW_MS, () => STORM) },
  });
  await act(async () => router.navigate('/week?lat=50&lon=-1'));
  const [bars] = await screen.findAllByTestId('comfort-bars');

  const patternName = bars.findByType('RNSVGPattern').props.name;
  const fills = bars.findAllByType('RNSVGPath').map(({ props }) => props.fill);
  expect(fills).toContainEqual(expect.objectContaining({ brushRef: patternName }));
});
