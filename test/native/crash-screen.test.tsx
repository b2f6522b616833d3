import { fireEvent, screen } from '@testing-library/react-native';

import { getTab } from './actions';
import { renderApp } from './render-app';

const mockRenderError = new Error('Render failed');

jest.mock('../../apps/mobile/src/features/settings/settings-screen', () => ({
  SettingsScreen() {
    throw mockRenderError;
  },
}));

async function openBrokenScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp();
  fireEvent.press(getTab('Settings'));
  await screen.findByText('Something went wrong');
  return services;
}

test('reports a render error once', async () => {
  const { reportError } = await openBrokenScreen();
  expect(reportError.mock.calls).toEqual([[mockRenderError]]);
});

test('returns to Predict from a screen that fails on every render', async () => {
  await openBrokenScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back to Predict' }));
  expect(await screen.findByRole('button', { name: 'Calculate' })).toBeVisible();
});
