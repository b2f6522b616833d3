import { act, fireEvent, screen } from '@testing-library/react-native';

import { readCatalogFile } from '../../apps/mobile/locales.config';
import { getTab, pressButton } from './actions';
import { renderApp } from './render-app';

const GERMAN_LOCALE = { languageTags: ['de-DE'], usesMetricSystem: true, uses24HourClock: true };
const getDeviceLocale = () => GERMAN_LOCALE;

test('English reads no asset', async () => {
  const { readCatalog } = await renderApp({ readCatalog: jest.fn() });
  expect(readCatalog).not.toHaveBeenCalled();
});

test('the splash screen stays until the catalogue has been read', async () => {
  const events = [];
  async function readCatalog(language) {
    await new Promise((resolve) => setTimeout(resolve, 300));
    events.push(`read ${language}`);
    return readCatalogFile(language);
  }
  await renderApp({ getDeviceLocale, readCatalog }, () => events.push('ready'));
  expect(events).toEqual(['read de', 'ready']);
});

test('an unreadable catalogue is reported, and the app starts in English', async () => {
  const error = new Error('No space left on device');
  const { reportError } = await renderApp({
    getDeviceLocale,
    readCatalog: () => Promise.reject(error),
  });
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeVisible();
  expect(reportError).toHaveBeenCalledWith(error);
});

test.each([
  ['on an English phone', {}],
  ['after a failed read at start-up', { getDeviceLocale }],
])('%s, the screen stays until the chosen language has been read', async (_, overrides) => {
  const readCatalog = jest.fn().mockRejectedValue(new Error('No space left on device'));
  await renderApp({ readCatalog, ...overrides });
  let resolveCatalog;
  readCatalog.mockImplementation(() => new Promise((resolve) => (resolveCatalog = resolve)));
  fireEvent.press(getTab('Settings'));
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));
  await screen.findByRole('radio', { name: 'Français', checked: true });
  expect(screen.getByRole('heading', { name: 'Language' })).toBeVisible();

  await act(async () => resolveCatalog(readCatalogFile('fr')));
  expect(await screen.findByRole('heading', { name: 'Langue' })).toBeVisible();
});
