import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openSqlite } from '../support/sqlite';
import { renderApp } from './render-app';

function calculateComfort(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Calculate' }));
  return screen.findByRole('button', { name: 'Adjust' });
}

const GENTLE_SWELL = { 'Wave height': '1', 'Wave period': '8' };

test('announces the score and the verdict', async () => {
  await renderApp();
  await calculateComfort(GENTLE_SWELL);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Comfort 8.1 out of 10. Silk-smooth luxury',
  );
});

test('stores the prediction', async () => {
  const connection = await openSqlite();
  await renderApp({ openDatabase: async () => connection });
  await calculateComfort(GENTLE_SWELL);
  expect(await connection.execute('SELECT score, verdict, source, lat FROM predictions')).toEqual([
    [8.1, 'v1', 'manual', null],
  ]);
});

test('shows the result, and says that it is not saved, when the database refuses writes', async () => {
  const connection = await openSqlite();
  await renderApp({ openDatabase: async () => connection });
  await connection.execute('PRAGMA query_only = ON');
  await calculateComfort(GENTLE_SWELL);
  expect(screen.getByText('Silk-smooth luxury')).toBeVisible();
  expect(screen.getByText('Could not save')).toBeVisible();
});
