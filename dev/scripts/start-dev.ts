// Runs the app's dev server beside the forecast server whose entry point is the first argument.
import path from 'node:path';

import concurrently from 'concurrently';

import { OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from './expo-cli';
import { exitIfNodeIsTooOld } from './node-version';

exitIfNodeIsTooOld();

const { APP_PORT = '8081', API_PORT = '8787' } = process.env;

const { result } = concurrently(
  [
    { name: 'server', command: `tsx ${process.argv[2]}`, env: { PORT: API_PORT } },
    {
      name: 'app',
      command: `expo start --localhost --port ${APP_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: {
        ...OFFLINE_EXPO_ENV,
        EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`,
        // The root's tsconfig files cover this workspace.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'] },
);

console.log(
  `Open the app at http://localhost:${APP_PORT} (the first load takes a moment to bundle).`,
);
result.catch(() => {
  process.exitCode = 1;
});
