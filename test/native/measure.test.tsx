import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Accelerometer } from 'expo-sensors';
import { AccessibilityInfo, AppState, Platform, Vibration } from 'react-native';

import { motionMeter } from '../../apps/mobile/src/device/motion-meter';
import { openSqlite } from '../support/sqlite';
import { recordMotion, SCREEN_UP_Z } from './accelerometer';
import { getTab } from './actions';
import { renderApp } from './render-app';

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Opens Measure with the phone's own adapters. Returns the database connection. */
async function openMeasureTab() {
  const connection = await openSqlite();
  await renderApp({ motionMeter, openDatabase: async () => connection });
  fireEvent.press(getTab('Measure'));
  await screen.findByText('Measurements that you save appear here.');
  return connection;
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
}

beforeEach(() => jest.clearAllMocks());

test('a phone at rest is flat and green in this platform’s axis sign', async () => {
  await openMeasureTab();
  recordMotion(10);
  expect(screen.getByLabelText('Live G meter: 1.00 g, Steady')).toBeVisible();
});

test('a phone at rest is announced as calm', async () => {
  await openMeasureTab();
  recordMotion(32);
  pressButton('Fine');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Calm\. Hardly any motion/),
  );
});

test('a phone lying face down is not flat', async () => {
  await openMeasureTab();
  recordMotion(3, () => -SCREEN_UP_Z);
  expect(screen.getByText('Lay phone flat')).toBeVisible();
});

test('requests an interval that reaches 50 Hz on this platform', async () => {
  await openMeasureTab();
  pressButton('Start');
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(
    Platform.select({ ios: 20, android: 10 }),
  );
});

test('vibrates at the end of a run', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await openMeasureTab();
  recordMotion(32);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('releases the accelerometer and the wake lock at the end of a run', async () => {
  await openMeasureTab();
  recordMotion(32);
  expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});

test('discards a run when the app goes to the background', async () => {
  await openMeasureTab();
  recordMotion(10);
  changeAppState('background');
  expect(screen.getByText('Measurement discarded')).toBeVisible();
});

test('continues a run while the app is inactive', async () => {
  await openMeasureTab();
  recordMotion(10);
  changeAppState('inactive');
  expect(screen.getByRole('timer')).toHaveTextContent(/^22/);
});

test('disables Start on a phone without an accelerometer', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValueOnce(false);
  await openMeasureTab();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('keeps the result after a failed save, so that a second attempt stores it', async () => {
  const connection = await openMeasureTab();
  recordMotion(32);
  pressButton('Sick');
  await connection.execute('PRAGMA query_only = ON');
  pressButton('Save measurement');
  await screen.findByText('Could not save');

  await connection.execute('PRAGMA query_only = OFF');
  pressButton('Save measurement');
  await screen.findByText('Measurement saved');
  expect(
    await connection.execute('SELECT duration_s, sample_rate_hz, advice_key FROM measurements'),
  ).toEqual([[30, 50, 'calm.sick']]);
});
