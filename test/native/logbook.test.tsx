import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatabase } from '../../apps/mobile/src/data/database';
import { logEntries } from '../../apps/mobile/src/data/tables/log-entries';
import { DateTimeInput } from '../../apps/mobile/src/device/date-time-input';
import { openMapDatabase } from '../support/map-database';
import { openSqlite } from '../support/sqlite';
import { COMPLETE_USER_DATA } from '../support/user-data';
import { fillField, getTab, pressButton } from './actions';
import { renderApp } from './render-app';

// Its Android modules throw at import without a native binary.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TYPED_POSITION = '50 46.5 N 1 18 W';

async function openNewEntry(serviceOverrides = {}) {
  const connection = await openSqlite();
  await renderApp({
    openDatabase: async () => connection,
    openMapDatabase,
    DateTimeInput,
    ...serviceOverrides,
  });
  fireEvent.press(getTab('Logbook'));
  await pressButton('New trip');
  fillField('Trip name', 'Solent weekend');
  await pressButton('Create');
  await pressButton('Add entry');
  await screen.findByLabelText('Position');
  return connection;
}

/** Returns the options that the platform's time picker was given. */
function openTimePicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  fireEvent.press(screen.getByHintText('Time'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a double tap on Save stores one entry', async () => {
  const connection = await openNewEntry();
  fillField('Position', TYPED_POSITION);
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Entry saved');
  expect(await connection.execute('SELECT place_name, country FROM log_entries')).toEqual([
    ['Cowes', 'GB'],
  ]);
});

test('a save on a full disk says so, and a retry stores what was typed', async () => {
  const connection = await openNewEntry();
  const notes = 'Reefed. '.repeat(1000);
  fillField('Position', TYPED_POSITION);
  fillField('Notes', notes);
  // SQLite raises a limit that is too low to the current page count.
  await connection.execute('PRAGMA max_page_count = 1');
  await pressButton('Save');
  expect(await screen.findByText('Could not save')).toBeVisible();

  await connection.execute('PRAGMA max_page_count = 1000');
  await pressButton('Save');
  await screen.findByText('Entry saved');
  expect(await connection.execute('SELECT notes FROM log_entries')).toEqual([[notes]]);
});

test('a GPS timeout offers the map and typing', async () => {
  await openNewEntry({
    locationSource: { getCurrentPosition: async () => ({ ok: false, failure: 'timeout' }) },
  });
  await pressButton('Use GPS');
  expect(await screen.findByText('No GPS fix in time')).toBeVisible();
  expect(screen.getByText(/pick on the map or type a position/)).toBeVisible();
});

test('a late GPS fix does not replace a typed position', async () => {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  await openNewEntry({ locationSource: { getCurrentPosition: () => fix } });
  await pressButton('Use GPS');
  fillField('Position', TYPED_POSITION);
  await act(async () => resolveFix({ ok: true, position: { lat: 37, lon: 25 } }));
  await screen.findByText('Cowes, United Kingdom');
  expect(screen.getByLabelText('Position')).toHaveDisplayValue(TYPED_POSITION);
});

test("the platform's picker sets the entry's clock time", async () => {
  const connection = await openNewEntry({ getNowMs: () => Date.parse('2027-07-01T09:00Z') });
  fillField('Position', TYPED_POSITION);
  const picker = openTimePicker();
  expect(picker).toMatchObject({ mode: 'time', timeZoneName: 'UTC' });
  act(() => picker.onValueChange({}, new Date('2027-07-01T03:00Z')));
  await pressButton('Save');
  await screen.findByText('Entry saved');
  expect(
    await connection.execute(
      `SELECT datetime(time, utc_offset_min || ' minutes') FROM log_entries`,
    ),
  ).toEqual([['2027-07-01 03:00:00']]);
});

test('editing only the note keeps imperial values and fetched tags exact', async () => {
  const connection = await openNewEntry({
    getDeviceLocale: () => ({
      languageTags: ['en-US'],
      usesMetricSystem: false,
      uses24HourClock: true,
    }),
    weatherSource: { getForecast: async () => COMPLETE_USER_DATA.predictions[0].forecast },
  });
  const readEntry = () => createDatabase(connection).select().from(logEntries).get();
  fillField('Position', '50.77512, -1.30034');
  fillField('Air temperature', '78.4');
  fillField('Wave height', '3');
  fillField('Wind speed', '15');
  await pressButton('Fetch weather');
  await screen.findByText('Weather fetched');
  await pressButton('Save');
  fireEvent.press(await screen.findByTestId('entry-row'));
  const savedEntry = await readEntry();
  expect(savedEntry).toMatchObject({
    airTempC: expect.closeTo(25.7778, 4),
    waveHeightM: expect.closeTo(0.9144, 4),
    windSpeedMs: expect.closeTo(7.7167, 4),
    fetchedFields: expect.stringContaining('seaTempC'),
  });

  expect(await screen.findByLabelText('Air temperature')).toHaveDisplayValue('78.4');
  fillField('Notes', 'Dolphins');
  await pressButton('Save');
  await screen.findByText('Dolphins');
  expect(await readEntry()).toEqual({
    ...savedEntry,
    notes: 'Dolphins',
    updatedAt: expect.any(String),
  });
});

test("the system's Back closes the picker's search first, and then the picker", async () => {
  const querySearchField = () => screen.queryByLabelText('Search for a place or position');
  await openNewEntry();
  await pressButton('Pick on map');
  fireEvent.changeText(await screen.findByLabelText('Search for a place or position'), 'Cowes');
  await screen.findAllByText('Cowes');

  fireEvent(querySearchField(), 'requestClose');
  expect(querySearchField()).toHaveDisplayValue('');
  fireEvent(querySearchField(), 'requestClose');
  expect(querySearchField()).toBeNull();
});
