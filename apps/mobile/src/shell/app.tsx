import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { resolveLanguage } from '../i18n/languages';
import { type Services, ServicesContext } from '../services/services';
import { AppRouter } from './app-router';
import { createQueryClient } from './query-client';
import { StartUpContext } from './start-up-gate';
import { getCatalogQuery } from './use-catalog';
import { useDeviceLocale } from './use-device-locale';
import { useOpenDatabase } from './use-open-database';

interface AppProps {
  services: Services;
  /** Called when there is a screen to show. */
  onReady: () => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.reportError));
  const deviceLocale = useDeviceLocale(services.getDeviceLocale);
  const { database, error, retry } = useOpenDatabase(services, queryClient);

  // The stored language is usually the device's, so its catalogue loads while the database opens.
  const deviceLanguage = resolveLanguage('system', deviceLocale.languageTags);
  useEffect(() => {
    void queryClient.prefetchQuery(getCatalogQuery(services, deviceLanguage));
  }, [queryClient, services, deviceLanguage]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <StartUpContext value={{ deviceLocale, database, error, retry, onReady }}>
          <AppRouter />
        </StartUpContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
