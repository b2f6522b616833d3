import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openDatabaseWith } from '../mobile/backup/database-setup';
import { buildLogEntry, buildTrip } from '../support/logbook-records';
import { openMapDatabase } from '../support/map-database';
import { buildBackupFile, COMPLETE_USER_DATA } from '../support/user-data';
import { getTab, pressButton } from './actions';
import { renderApp } from './render-app';

async function renderTab(tabName) {
  const { connection } = await openDatabaseWith({
    trips: [buildTrip()],
    logEntries: [buildLogEntry()],
  });
  const fileService = { shareFile: jest.fn(), pickFile: jest.fn(), deleteSharedFiles: jest.fn() };
  await renderApp({ openDatabase: async () => connection, openMapDatabase, fileService });
  fireEvent.press(getTab(tabName));
  return { connection, fileService };
}

test('a double tap on Export XLSX opens one share sheet', async () => {
  const { fileService } = await renderTab('Logbook');
  await pressButton(/^Solent weekend/);
  const exportButton = await screen.findByRole('button', { name: 'Export XLSX' });
  fireEvent.press(exportButton);
  fireEvent.press(exportButton);
  await waitFor(() => expect(fileService.shareFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export XLSX', busy: false });
  expect(fileService.shareFile).toHaveBeenCalledTimes(1);
});

test('a failed export says so and can be tried again', async () => {
  const { fileService } = await renderTab('Logbook');
  fileService.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(/^Solent weekend/);
  await pressButton('Export XLSX');
  await screen.findByText('Could not export this trip');
  await pressButton('Try again');
  await waitFor(() => expect(screen.queryAllByText('Could not export this trip').length).toBe(0));
  expect(fileService.shareFile).toHaveBeenCalledTimes(2);
});

test('a failed backup says so', async () => {
  const { fileService } = await renderTab('Settings');
  fileService.shareFile.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Back up');
  expect(await screen.findByText('Could not make the backup')).toBeVisible();
});

test('a file that cannot be read says so', async () => {
  const { fileService } = await renderTab('Settings');
  fileService.pickFile.mockRejectedValue(new Error('ENOENT'));
  await pressButton('Restore');
  expect(await screen.findByText('Could not read this file')).toBeVisible();
});

test('a failed restore says so and can be tried again', async () => {
  const { connection, fileService } = await renderTab('Settings');
  fileService.pickFile.mockResolvedValue({
    status: 'picked',
    bytes: buildBackupFile(COMPLETE_USER_DATA),
  });
  await connection.execute('PRAGMA query_only = ON');
  await pressButton('Restore');
  await screen.findByText('Restore this backup?');
  await pressButton('Restore');
  await screen.findByText('Could not restore. Nothing has been changed.');

  await connection.execute('PRAGMA query_only = OFF');
  await pressButton('Restore');
  expect(await screen.findByText('Backup restored')).toBeVisible();
});

test('Delete all data also deletes exported files', async () => {
  const { fileService } = await renderTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete');
  await screen.findByText('All data deleted');
  expect(fileService.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('a failed Delete all data says so', async () => {
  const { connection } = await renderTab('Settings');
  await connection.execute('PRAGMA query_only = ON');
  await pressButton('Delete all data');
  await pressButton('Delete');
  expect(await screen.findByText('Could not delete. Your data is still here.')).toBeVisible();
});
