import { fireEvent, screen } from '@testing-library/react-native';

import { openSqlite } from '../support/sqlite';
import { renderApp } from './render-app';

test('explains a damaged database and writes nothing to it', async () => {
  const connection = await openSqlite(new Uint8Array(4096).fill(7));
  const execute = jest.spyOn(connection, 'execute');
  await renderApp({ openDatabase: async () => connection });
  expect(screen.getByText('Your data could not be opened')).toBeVisible();
  expect(execute.mock.calls).toEqual([['PRAGMA user_version', []]]);
});

test('asks for an update when a newer version wrote the database', async () => {
  const connection = await openSqlite();
  await connection.execute('PRAGMA user_version = 999');
  await renderApp({ openDatabase: async () => connection });
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
});

test('opens the app when a second attempt succeeds', async () => {
  const openDatabase = jest
    .fn(() => openSqlite())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ openDatabase });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('button', { name: 'Calculate' })).toBeVisible();
});
