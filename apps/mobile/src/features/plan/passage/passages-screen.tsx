import { listLegs, sumDistancesM } from '@seasick/core/planning';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPassages } from '../../../data/passage-repository';
import { useFormatter } from '../../../i18n/formatter';
import { useDatabaseQuery } from '../../../services/database-hooks';
import { goBack } from '../../../services/navigation';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';

export function PassagesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const query = useDatabaseQuery(['passages'], listPassages);

  return (
    <Screen
      title={t('passage.listTitle')}
      onBack={() => goBack('/')}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('passage.new')}
          onPress={() => router.navigate('/passage-route')}
        />
      }
    >
      {!query.data && <QueryState query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={Route}
          title={t('passage.emptyTitle')}
          message={t('passage.emptyMessage')}
        />
      )}
      <ListCard>
        {query.data?.map(({ id, name, waypoints, stayH }) => (
          <ListRow
            key={id}
            icon={Route}
            title={name}
            subtitle={t(stayH === null ? 'passage.oneWaySummary' : 'passage.returnSummary', {
              distance: formatQuantity('distance', sumDistancesM(listLegs(waypoints))),
            })}
            onPress={() => router.navigate({ pathname: '/passage', params: { id } })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
