import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { openSqlite } from '../support/sqlite';
import { getTab } from './actions';
import { renderApp } from './render-app';

function openLink(href) {
  return act(async () => router.navigate(href));
}

function selectTab(name) {
  return act(async () => fireEvent.press(getTab(name)));
}

test('a link selects its tab while the guide is mounted', async () => {
  await renderApp();
  await openLink('/guide?tab=relief');
  await selectTab('Settings');
  await openLink('/guide?tab=prevent');
  expect(getTab('Prevent')).toBeSelected();
});

test('a repeated link overrides a tab that was pressed in between', async () => {
  await renderApp();
  await openLink('/guide?tab=relief');
  await selectTab('Prevent');
  await selectTab('Settings');
  await openLink('/guide?tab=relief');
  expect(getTab('Relief')).toBeSelected();
});

test('a link to the selected tab scrolls to the top', async () => {
  await renderApp();
  await openLink('/guide?tab=relief');
  await selectTab('Settings');
  ScrollView.prototype.scrollTo.mockClear();
  await openLink('/guide?tab=relief');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('returning through the tab bar does not apply an earlier link again', async () => {
  await renderApp();
  await openLink('/guide?tab=relief');
  await selectTab('Prevent');
  await selectTab('Settings');
  await selectTab('Guide');
  expect(getTab('Prevent')).toBeSelected();
});

test('A+ stores the font step', async () => {
  const connection = await openSqlite();
  await renderApp({ openDatabase: async () => connection });
  await openLink('/guide');
  fireEvent.press(screen.getByRole('button', { name: 'A+' }));
  await waitFor(async () =>
    expect(await connection.execute('SELECT guide_font_step FROM settings')).toEqual([[3]]),
  );
});

test('A− announces the font step', async () => {
  await renderApp();
  await openLink('/guide');
  fireEvent.press(screen.getByRole('button', { name: 'A−' }));
  await screen.findByRole('button', { name: 'A−', disabled: true });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Size 1 of 5');
});
