import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import type { Database } from '../data/database';
import { DatabaseContext } from '../services/database-hooks';
import { getDefaultSettings, useSettings } from '../services/preferences';
import type { DeviceLocale } from '../services/services';
import { useRequiredContext } from '../services/use-required-context';
import { DatabaseErrorScreen } from './database-error-screen';
import { PresentationProvider } from './presentation-provider';

interface StartUp {
  deviceLocale: DeviceLocale;
  database?: Database;
  error?: unknown;
  retry: () => void;
}

export const StartUpContext = createContext<StartUp | null>(null);

/** Renders no screen until the database has opened. The router above it starts meanwhile. */
export function StartUpGate({ children }: PropsWithChildren): ReactNode {
  const { deviceLocale, database, error, retry } = useRequiredContext(
    StartUpContext,
    'StartUpContext',
  );
  if (error !== undefined) {
    return (
      <PresentationProvider settings={getDefaultSettings(deviceLocale)} deviceLocale={deviceLocale}>
        <DatabaseErrorScreen error={error} onRetry={retry} />
      </PresentationProvider>
    );
  }
  if (!database) return null;
  return (
    <DatabaseContext value={database}>
      <StoredPresentation deviceLocale={deviceLocale}>{children}</StoredPresentation>
    </DatabaseContext>
  );
}

function StoredPresentation(props: PropsWithChildren<Pick<StartUp, 'deviceLocale'>>): ReactNode {
  const [settings] = useSettings();
  return <PresentationProvider settings={settings} {...props} />;
}
