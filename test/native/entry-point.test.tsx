import { readFileSync } from 'node:fs';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { MAP_ASSET_PATH } from '../support/map-database';
import { createSine } from '../support/motion';
import { nativeShare, nativeSplashScreen } from '../support/native-modules';
import { readWorkbook } from '../support/workbook';
import { recordMotion, SCREEN_UP_Z } from './accelerometer';
import { fillField, getTab, pressButton } from './actions';

// The default build imports uuid, which jest-expo resolves to an untranspiled ES module.
jest.mock('exceljs', () => jest.requireActual('exceljs/dist/exceljs.bare'));
// Metro replaces an asset with its id.
jest.mock('../../apps/mobile/assets/map.db', () => 1);
jest.mock('../../apps/mobile/src/i18n/catalogs/el.jsonc', () => 2);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

const ASSET_PATHS = {
  1: MAP_ASSET_PATH,
  2: require.resolve('../../apps/mobile/src/i18n/catalogs/el.jsonc'),
};

/** Copies an asset to the cache directory, as expo-asset does on Android. */
async function downloadAsset(assetId) {
  const file = new File(Paths.cache, `asset-${assetId}`);
  file.write(new Uint8Array(readFileSync(ASSET_PATHS[assetId])));
  return { localUri: file.uri };
}

beforeAll(async () => {
  jest
    .spyOn(Asset, 'fromModule')
    .mockImplementation((assetId) => ({ downloadAsync: () => downloadAsset(assetId) }));
  await import('../../apps/mobile/index');
});

/** Renders the component that the entry point registered, as the native host does. */
async function launchApp(languageTag = 'en-GB', calculateLabel = 'Calculate') {
  NativeModules.RNLocalize.getLocales = () => [{ languageTag }];
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByRole('button', { name: calculateLabel });
}

async function predictGentleSwell() {
  fillField('Wave height', '1');
  fillField('Wave period', '8');
  await pressButton('Calculate');
}

async function readSharedWorkbook() {
  await waitFor(() => expect(nativeShare.open).toHaveBeenCalled());
  // The app's timers would otherwise fire outside act() while the workbook is being read.
  screen.unmount();
  const [{ url, urls }] = nativeShare.open.mock.lastCall;
  return readWorkbook(await new File(Platform.OS === 'ios' ? urls[0] : url).bytes());
}

test('hides the splash screen once Predict is showing', async () => {
  await launchApp();
  expect(nativeSplashScreen.hide).toHaveBeenCalled();
});

test('a Greek phone starts in Greek, from the catalogue asset', async () => {
  await launchApp('el-GR', 'Υπολογισμός');
  expect(screen.getByRole('button', { name: 'Υπολογισμός' })).toBeVisible();
});

test('predicts comfort from typed waves', async () => {
  await launchApp();
  await predictGentleSwell();
  expect(await screen.findByLabelText('Comfort 8.1 out of 10')).toBeVisible();
});

test('measures a heaving deck, logs it and shares it in a workbook', async () => {
  // A sine's RMS is its amplitude over √2, so this one has 1 m/s².
  const getHeaveG = createSine(Math.SQRT2 / 9.81, 0.2);
  await launchApp();
  fireEvent.press(getTab('Measure'));
  await screen.findByText('Measurements that you save appear here.');
  recordMotion(32, (timeS) => SCREEN_UP_Z * (1 + getHeaveG(timeS)));
  await pressButton('Fine');
  await pressButton('Save measurement');

  await pressButton('Add to a trip');
  await pressButton('New trip');
  fillField('Trip name', 'Solent weekend');
  await pressButton('Continue');
  await screen.findByLabelText('Position');
  fillField('Position', '50 46.5 N 1 18 W');
  await pressButton('Save');
  await pressButton('Export XLSX');

  const { records } = await readSharedWorkbook();
  expect(records).toMatchObject([
    {
      Place: 'Cowes',
      'Latitude (°)': 50.775,
      'Longitude (°)': -1.3,
      'RMS acceleration (m/s²)': expect.closeTo(1, 1),
      Feeling: 'Fine',
    },
  ]);
});
