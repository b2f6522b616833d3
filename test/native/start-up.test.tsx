import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

test('a fresh install keeps a speed that was typed while its tables were being created', async () => {
  const connection = await openSqlite();
  let releaseCommit;
  const commitGate = new Promise((resolve) => (releaseCommit = resolve));
  async function execute(sql, params) {
    if (sql === 'COMMIT') await commitGate;
    return connection.execute(sql, params);
  }
  await renderApp({ openDatabase: async () => ({ execute }) });

  fireEvent.changeText(await screen.findByLabelText('Speed'), '6');
  releaseCommit();
  const readBoat = () => connection.execute('SELECT speed_kn, heading_deg FROM boat_profiles');
  await waitFor(async () => expect(await readBoat()).toEqual([[6, 0]]));
  fireEvent.changeText(screen.getByLabelText('Heading'), '90');
  await waitFor(async () => expect(await readBoat()).toEqual([[6, 90]]));
});

test('a fresh install whose tables cannot be created says so', async () => {
  const connection = await openSqlite();
  await connection.execute('PRAGMA max_page_count = 2');
  await renderApp({ openDatabase: async () => connection });
  expect(await screen.findByText('Your data could not be opened')).toBeVisible();
});
