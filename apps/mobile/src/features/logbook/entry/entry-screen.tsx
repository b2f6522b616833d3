import type { ReactNode } from 'react';

import { useRouteParams } from '../../../services/navigation';
import { NewEntryScreen } from './new-entry-screen';
import { StoredEntryScreen } from './stored-entry-screen';

export function EntryScreen(): ReactNode {
  const { entryId } = useRouteParams<{ entryId?: string }>();
  return entryId === undefined ? (
    <NewEntryScreen />
  ) : (
    <StoredEntryScreen key={entryId} entryId={entryId} />
  );
}
