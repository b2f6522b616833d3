import { ExpoRoot } from 'expo-router';
import { type ReactNode, useReducer } from 'react';

import { RestartContext } from './restart-context';

const routes = require.context('../app');

export function AppRouter(): ReactNode {
  const [restartCount, restart] = useReducer((count: number) => count + 1, 0);
  // A restart ignores the link that opened the app, which may lead to the screen that failed.
  const location = restartCount > 0 ? '/' : undefined;
  return (
    <RestartContext value={restart}>
      <ExpoRoot key={restartCount} context={routes} location={location} />
    </RestartContext>
  );
}
