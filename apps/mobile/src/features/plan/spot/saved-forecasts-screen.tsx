import { getPositionKey } from '@seasick/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSpotOutlooks, MAX_SPOT_OUTLOOKS } from '../../../data/spot-outlook-repository';
import { useFormatter } from '../../../i18n/formatter';
import { useDatabaseQuery } from '../../../services/database-hooks';
import { goBack } from '../../../services/navigation';
import { useNowMs } from '../../../services/use-now';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { openWeek } from './week-route';

export function SavedForecastsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatSpot } = useFormatter();
  const nowMs = useNowMs();
  const query = useDatabaseQuery(['outlooks'], listSpotOutlooks);

  return (
    <Screen title={t('plan.saved.title')} onBack={() => goBack('/')}>
      <Text color="secondary">{t('plan.saved.hint', { limit: MAX_SPOT_OUTLOOKS })}</Text>
      {!query.data && <QueryState query={query} />}
      <ListCard testID="saved-forecasts">
        {query.data?.map(({ spot, fetchedAt }) => (
          <ListRow
            key={getPositionKey(spot)}
            icon={MapPin}
            title={formatSpot(spot)}
            subtitle={t('forecast.fetchedAge', { age: formatAge(nowMs - Date.parse(fetchedAt)) })}
            onPress={() => openWeek(spot)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
