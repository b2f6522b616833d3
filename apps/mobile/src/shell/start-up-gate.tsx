import type { Settings } from '@seasick/core';
import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import type { Database } from '../data/database';
import { resolveLanguage } from '../i18n/languages';
import { DatabaseContext } from '../services/database-hooks';
import { getDefaultSettings, useSettings } from '../services/preferences';
import type { DeviceLocale } from '../services/services';
import { useRequiredContext } from '../services/use-required-context';
import { DatabaseErrorScreen } from './database-error-screen';
import { PresentationProvider } from './presentation-provider';
import { useCatalog } from './use-catalog';

interface StartUp {
  deviceLocale: DeviceLocale;
  database?: Database;
  error?: unknown;
  retry: () => void;
  onReady: () => void;
}

export const StartUpContext = createContext<StartUp | null>(null);

function useStartUp(): StartUp {
  return useRequiredContext(StartUpContext, 'StartUpContext');
}

/** Renders no screen until the database and the catalogue have loaded. The router starts meanwhile. */
export function StartUpGate({ children }: PropsWithChildren): ReactNode {
  const { deviceLocale, database, error, retry } = useStartUp();
  if (error !== undefined) {
    return (
      <CatalogGate settings={getDefaultSettings(deviceLocale)}>
        <DatabaseErrorScreen error={error} onRetry={retry} />
      </CatalogGate>
    );
  }
  if (!database) return null;
  return (
    <DatabaseContext value={database}>
      <StoredSettingsGate>{children}</StoredSettingsGate>
    </DatabaseContext>
  );
}

function StoredSettingsGate({ children }: PropsWithChildren): ReactNode {
  const [settings] = useSettings();
  return <CatalogGate settings={settings}>{children}</CatalogGate>;
}

function CatalogGate({ settings, children }: PropsWithChildren<{ settings: Settings }>): ReactNode {
  const { deviceLocale, onReady } = useStartUp();
  const loadedCatalog = useCatalog(resolveLanguage(settings.language, deviceLocale.languageTags));
  const isReady = loadedCatalog !== undefined;

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <PresentationProvider {...loadedCatalog} settings={settings} deviceLocale={deviceLocale}>
      {children}
    </PresentationProvider>
  );
}
