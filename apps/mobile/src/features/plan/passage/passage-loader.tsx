import type { OutlooksByPosition, Passage } from '@seasick/core/planning';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findPassageOutlooks } from '../../../data/passage-outlook-repository';
import { useDatabaseQuery } from '../../../services/database-hooks';
import { goBack, useRouteParams } from '../../../services/navigation';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { usePassage } from './use-passage';

export interface LoadedPassage {
  passage: Passage;
  outlooks: OutlooksByPosition;
}

/** Renders `Content` for the passage in the route's `id`, or says why it cannot. */
export function PassageLoader({ Content }: { Content: ComponentType<LoadedPassage> }): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useRouteParams<{ id?: string }>();
  const passageQuery = usePassage(id);
  const outlooksQuery = useDatabaseQuery(['outlooks', id], (database) =>
    findPassageOutlooks(database, id),
  );
  if (passageQuery.data && outlooksQuery.data) {
    return <Content key={id} passage={passageQuery.data} outlooks={outlooksQuery.data} />;
  }
  return (
    <Screen title={t('passage.title')} onBack={() => goBack('/passages')}>
      <QueryState query={passageQuery.data ? outlooksQuery : passageQuery} />
    </Screen>
  );
}
