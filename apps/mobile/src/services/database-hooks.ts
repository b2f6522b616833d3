import {
  type MutateOptions,
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useRef } from 'react';

import type { Database } from '../data/database';
import { useRequiredContext } from './use-required-context';

/** A group of cached reads that a write refreshes together. */
export type DataScope =
  | 'settings'
  | 'boat'
  | 'predictions'
  | 'measurements'
  | 'logbook'
  | 'map'
  | 'outlooks'
  | 'passages';

type DataKey = [scope: DataScope, ...parameters: unknown[]];

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

/** With an empty key, it matches every database query. */
export function getQueryKey(key: DataKey | []): QueryKey {
  return ['database', ...key];
}

export interface DatabaseQueryOptions {
  enabled: boolean;
}

/** `read` returns null, not undefined, for a record that does not exist. */
export function useDatabaseQuery<Data>(
  key: DataKey,
  read: (database: Database) => Promise<Data>,
  options?: DatabaseQueryOptions,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey: getQueryKey(key), queryFn: () => read(database), ...options });
}

export interface DatabaseMutation<Input, Output> {
  /** Ignored while an earlier call is pending, so that a double tap writes once. */
  mutate: (input: Input, callbacks?: MutateOptions<Output, Error, Input>) => void;
  isPending: boolean;
  isError: boolean;
}

export function useDatabaseMutation<Input = void, Output = void>(
  scopes: DataScope[] | 'all',
  write: (database: Database, input: Input) => Promise<Output>,
): DatabaseMutation<Input, Output> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  // `isPending` changes only on the next render, which is too late for a second tap.
  const isRunning = useRef(false);
  const queryKeys =
    scopes === 'all' ? [getQueryKey([])] : scopes.map((scope) => getQueryKey([scope]));

  function refreshQueries(queryKey: QueryKey): Promise<void> {
    // Unobserved results are dropped, so that a screen never opens on data from before the write.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    return queryClient.invalidateQueries({ queryKey });
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => Promise.all(queryKeys.map(refreshQueries)),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  return {
    isPending,
    isError,
    mutate(input, callbacks) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input, callbacks);
    },
  };
}
