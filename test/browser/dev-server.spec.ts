import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ROOT_DIRECTORY } from '../../dev/scripts/expo-cli';
import { getButton, getText } from './actions';
import { expect, test } from './fixtures';
import { pickSpot } from './planning-actions';

const BUNDLE_TIMEOUT_MS = 300_000;
let devProcess;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// The negative id addresses the process group, which holds Metro and the server.
test.afterAll(() => process.kill(-devProcess.pid));

test('npm run dev serves the app with sample weather', async ({ page }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  const [appPort, apiPort] = await Promise.all([findFreePort(), findFreePort()]);
  devProcess = spawn('npm', ['run', 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, APP_PORT: appPort, API_PORT: apiPort },
    detached: true,
    stdio: 'ignore',
  });

  await expect(() => page.goto(`http://localhost:${appPort}`)).toPass();
  await getButton(page, 'Pick on map').waitFor({ timeout: BUNDLE_TIMEOUT_MS });
  await pickSpot(page, '50.5, -1.5');
  await expect(getText(page, /^Weather data by Sample data/)).toBeVisible();
});
