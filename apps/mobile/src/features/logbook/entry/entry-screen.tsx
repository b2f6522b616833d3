import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewEntryScreen } from './new-entry-screen';
import { StoredEntryScreen } from './stored-entry-screen';

export function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId === undefined ? (
    <NewEntryScreen />
  ) : (
    <StoredEntryScreen key={entryId} entryId={entryId} />
  );
}
