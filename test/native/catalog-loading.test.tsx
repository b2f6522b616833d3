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

test('the screen keeps its language until the chosen one has been read', async () => {
  let resolveCatalog;
  await renderApp({ readCatalog: () => new Promise((resolve) => (resolveCatalog = resolve)) });
  fireEvent.press(getTab('Settings'));
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  await screen.findByRole('radio', { name: 'Deutsch', checked: true });
  expect(screen.getByRole('heading', { name: 'Language' })).toBeVisible();

  await act(async () => resolveCatalog(readCatalogFile('de')));
  expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeVisible();
});
