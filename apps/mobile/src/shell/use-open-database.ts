import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { createDatabase, type Database } from '../data/database';
import { initializeDatabase, readSchemaVersion } from '../data/migrate';
import { preloadPreferences, presetEmptyPreferences } from '../services/preferences';
import type { Services } from '../services/services';

/** Both are absent until the first attempt has ended. */
interface OpenState {
  database?: Database;
  error?: unknown;
}

async function openAndPreload(
  services: Services,
  queryClient: QueryClient,
  setState: (state: OpenState) => void,
): Promise<void> {
  try {
    const connection = await services.openDatabase();
    const isFreshInstall = (await readSchemaVersion(connection)) === 0;
    const migration = initializeDatabase(connection);
    // A fresh install has no preferences to wait for, so it starts while its tables are created.
    if (isFreshInstall) presetEmptyPreferences(queryClient);
    else await preloadPreferences(queryClient, await migration);
    setState({ database: createDatabase(connection, migration) });
    await migration;
  } catch (error) {
    services.reportError(error);
    setState({ error });
  }
}

/** A database that will not open is left exactly as it is. */
export function useOpenDatabase(
  services: Services,
  queryClient: QueryClient,
): OpenState & { retry: () => void } {
  const [state, setState] = useState<OpenState>({});
  const open = useCallback(
    () => void openAndPreload(services, queryClient, setState),
    [services, queryClient],
  );
  useEffect(open, [open]);

  return {
    ...state,
    retry() {
      setState({});
      open();
    },
  };
}
