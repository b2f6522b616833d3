import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getTab } from './actions';
import { renderApp } from './render-app';

async function openAbout() {
  await renderApp({ appVersion: '1.2.0 (34)' });
  fireEvent.press(getTab('Settings'));
  fireEvent.press(await screen.findByRole('button', { name: /^About/ }));
  await screen.findByRole('heading', { name: 'What leaves your phone' });
}

test('shows the version and build number', async () => {
  await openAbout();
  expect(screen.getByText('Version 1.2.0 (34)')).toBeVisible();
});

test.each([
  ['Open-Meteo.com', 'https://open-meteo.com/'],
  ['OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Licence: ODbL 1.0', 'https://opendatacommons.org/licenses/odbl/1-0/'],
  ['GeoNames', 'https://www.geonames.org/'],
])('links to %s', async (name, url) => {
  await openAbout();
  fireEvent.press(screen.getByRole('link', { name }));
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
