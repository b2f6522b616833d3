import { createDraftFromEntry } from '@seasick/core/logbook';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLogEntry } from '../../../data/log-entry-repository';
import { useDatabase } from '../../../services/database-hooks';
import { goBack } from '../../../services/navigation';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { EntryEditor } from './entry-editor';

export function StoredEntryScreen({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  // Read once, outside the 'logbook' scope: a refresh after Delete would unmount the editor
  // before it has navigated away.
  const entryQuery = useQuery({
    queryKey: ['editedEntry', entryId],
    queryFn: () => findLogEntry(database, entryId),
    gcTime: 0,
  });
  const entry = entryQuery.data;

  if (entry) return <EntryEditor isStored createDraft={() => createDraftFromEntry(entry)} />;
  return (
    <Screen title={t('logbook.entry.editTitle')} onBack={() => goBack('/logbook')}>
      <QueryState query={entryQuery} />
    </Screen>
  );
}
