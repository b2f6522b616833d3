import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openMapDatabase } from '../support/map-database';
import { renderApp } from './render-app';

function buildTouchEvent(timestamp) {
  return { nativeEvent: { changedTouches: [{ pageX: 195, pageY: 170, timestamp }] } };
}

function pressButton(name, event) {
  fireEvent.press(screen.getByRole('button', { name }), event);
}

function submitSearch(text) {
  const field = screen.getByLabelText('Search for a place or position');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

/** The returned `getForecast` never settles, so the map stays open after a pick. */
async function openMap(serviceOverrides = {}, pressEvent?) {
  const getForecast = jest.fn(() => new Promise(jest.fn()));
  await renderApp({ openMapDatabase, weatherSource: { getForecast }, ...serviceOverrides });
  pressButton('Pick on map', pressEvent);
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  return getForecast;
}

test('a tap picks the position under the finger', async () => {
  await openMap();
  await screen.findByText('North Atlantic', { includeHiddenElements: true });
  // The map opens on 35°N 15°W with a world of 1,024 points, in which 128 points are 45°.
  act(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x: 195 - 128, y: 250 }]));
  expect(await screen.findByLabelText('Pin at 35°00.0′N 060°00.0′W')).toBeVisible();
});

test('the second half of a double tap on Pick on map drops no pin', async () => {
  const getForecast = await openMap({}, buildTouchEvent(0));
  const label = await screen.findByText('North Atlantic', { includeHiddenElements: true });
  for (const [timestamp, x] of [
    [150, 195],
    [2000, 195 - 128],
  ]) {
    fireEvent(label, 'touchStart', buildTouchEvent(timestamp));
    act(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x, y: 250 }]));
    await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  }
  await screen.findByLabelText('Pin at 35°00.0′N 060°00.0′W');
  expect(getForecast).toHaveBeenCalledTimes(1);
});

test('a typed position is picked even if the map database cannot be opened', async () => {
  await openMap({ openMapDatabase: () => Promise.reject(new Error('out of memory')) });
  submitSearch('50 30.0 N 000 30.0 W');
  expect(await screen.findByLabelText('Pin at 50°30.0′N 000°30.0′W')).toBeVisible();
});

test('a load that fails before the first layout is not repeated by that layout', async () => {
  const openFailingDatabase = jest.fn(() => Promise.reject(new Error('out of memory')));
  await renderApp({ openMapDatabase: openFailingDatabase });
  pressButton('Pick on map');
  await screen.findByText('The map could not be loaded');
  openFailingDatabase.mockClear();

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  expect(openFailingDatabase).not.toHaveBeenCalled();
});

test('a late GPS fix does not replace a position picked meanwhile', async () => {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  const getForecast = await openMap({ locationSource: { getCurrentPosition: () => fix } });
  pressButton('My position');
  submitSearch('30, -40');
  await waitFor(() => expect(getForecast).toHaveBeenCalled());

  resolveFix({ ok: true, position: { lat: 50, lon: -1 } });
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  expect(getForecast).toHaveBeenCalledTimes(1);
});

test('a denied permission offers the phone’s settings', async () => {
  const locationSource = {
    getCurrentPosition: async () => ({ ok: false, failure: 'denied' }),
    openSettings: jest.fn(),
  };
  await openMap({ locationSource });
  pressButton('My position');
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));
  expect(locationSource.openSettings).toHaveBeenCalled();
});

test('a GPS timeout offers the map and typing', async () => {
  await openMap({
    locationSource: { getCurrentPosition: async () => ({ ok: false, failure: 'timeout' }) },
  });
  pressButton('My position');
  expect(await screen.findByText(/pick on the map or type a position/)).toBeVisible();
});

if (Platform.OS === 'android') {
  test("Android's Back closes the search first, and then the map", async () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await openMap();
    fireEvent.changeText(screen.getByLabelText('Search for a place or position'), 'Cowes');
    await screen.findAllByText('Cowes');

    pressBack();
    expect(screen.getByLabelText('Search for a place or position')).toHaveDisplayValue('');
    pressBack();
    expect(await screen.findByRole('button', { name: 'Calculate' })).toBeVisible();
  });
}
