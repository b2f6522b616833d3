import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode, useReducer } from 'react';

import { RestartContext } from './restart-context';
import { StartUpGate } from './start-up-gate';

const routes = require.context('../app');

export const AppRouter = memo(function AppRouter(): ReactNode {
  const [restartCount, restart] = useReducer((count: number) => count + 1, 0);
  // A restart ignores the link that opened the app, which may lead to the screen that failed.
  const location = restartCount > 0 ? '/' : undefined;
  return (
    <RestartContext value={restart}>
      <ExpoRoot key={restartCount} context={routes} location={location} wrapper={StartUpGate} />
    </RestartContext>
  );
});
