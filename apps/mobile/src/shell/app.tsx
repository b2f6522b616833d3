import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { DatabaseContext } from '../services/database-hooks';
import { getDefaultSettings, useSettings } from '../services/preferences';
import { type Services, ServicesContext } from '../services/services';
import { AppRouter } from './app-router';
import { DatabaseErrorScreen } from './database-error-screen';
import { PresentationProvider } from './presentation-provider';
import { createQueryClient } from './query-client';
import { useOpenDatabase } from './use-open-database';

interface AppProps {
  services: Services;
  /** Called when there is a screen to show. */
  onReady: () => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.reportError));
  const { database, error, retry } = useOpenDatabase(services, queryClient);
  const isReady = database !== undefined || error !== undefined;

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {database && (
          <DatabaseContext value={database}>
            <Routes />
          </DatabaseContext>
        )}
        {error !== undefined && (
          <PresentationProvider settings={getDefaultSettings(services.getDeviceLocale())}>
            <DatabaseErrorScreen error={error} onRetry={retry} />
          </PresentationProvider>
        )}
      </QueryClientProvider>
    </ServicesContext>
  );
}

function Routes(): ReactNode {
  const [settings] = useSettings();
  return <PresentationProvider settings={settings}>{ROUTER}</PresentationProvider>;
}

// One element for good, so that a change of settings re-renders only the components that read them.
const ROUTER = <AppRouter />;
