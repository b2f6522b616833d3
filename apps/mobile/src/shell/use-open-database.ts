import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { Database } from '../data/database';
import { initializeDatabase } from '../data/migrate';
import { preloadPreferences } from '../services/preferences';
import type { Services } from '../services/services';

/** Both are absent until the first attempt has ended. */
interface OpenState {
  database?: Database;
  error?: unknown;
}

async function openAndPreload(services: Services, queryClient: QueryClient): Promise<OpenState> {
  try {
    const database = await initializeDatabase(await services.openDatabase());
    await preloadPreferences(queryClient, database);
    return { database };
  } catch (error) {
    services.reportError(error);
    return { error };
  }
}

/** A database that will not open is left exactly as it is. */
export function useOpenDatabase(
  services: Services,
  queryClient: QueryClient,
): OpenState & { retry: () => void } {
  const [state, setState] = useState<OpenState>({});
  const open = useCallback(
    () => void openAndPreload(services, queryClient).then(setState),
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
