import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildOutlook } from '../support/outlooks';
import { openSqlite } from '../support/sqlite';
import { renderApp } from './render-app';

const NOW_MS = Date.parse('2027-07-01T09:00Z');
const STORM = { waveHeightM: 7, windSpeedMs: 25 };

async function openWeek(serviceOverrides = {}) {
  await renderApp({
    getNowMs: () => NOW_MS,
    outlookSource: { getOutlook: async () => buildOutlook(NOW_MS, () => STORM) },
    ...serviceOverrides,
  });
  await act(async () => router.navigate('/week?lat=50&lon=-1'));
  await screen.findAllByTestId('comfort-bars');
}

test("the week's hazard bars refer to patterns that the native SVG defines", async () => {
  await openWeek();
  const [bars] = screen.getAllByTestId('comfort-bars');

  const patternName = bars.findByType('RNSVGPattern').props.name;
  const fills = bars.findAllByType('RNSVGPath').map(({ props }) => props.fill);
  expect(fills).toContainEqual(expect.objectContaining({ brushRef: patternName }));
});

test.each([
  ['the trip length', 'button', /^Increase/],
  ['the night setting', 'checkbox', /night/i],
])('a failed save of %s is shown', async (_, role, name) => {
  const connection = await openSqlite();
  await openWeek({ openDatabase: async () => connection });
  await connection.execute('PRAGMA query_only = ON');
  fireEvent.press(await screen.findByRole(role, { name }));
  expect(await screen.findByText('Could not save')).toBeVisible();
});
