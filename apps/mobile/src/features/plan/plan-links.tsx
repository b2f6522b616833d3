import type { Spot } from '@seasick/core';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSpotOutlooks } from '../../data/spot-outlook-repository';
import { useDatabaseQuery } from '../../services/database-hooks';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLiveOutlook } from './spot/use-live-outlook';
import { openWeek } from './spot/week-route';

/** Links from Predict to the planning screens. */
export function PlanLinks({ spot }: { spot: Spot | null }): ReactNode {
  const { t } = useTranslation();
  const { data: savedOutlooks = [] } = useDatabaseQuery(['outlooks'], listSpotOutlooks);
  return (
    <ListCard>
      {spot && <WeekLink spot={spot} />}
      <ListRow
        icon={Route}
        title={t('passage.listTitle')}
        onPress={() => router.navigate('/passages')}
      />
      {savedOutlooks.length > 0 && (
        <ListRow
          icon={CloudDownload}
          title={t('plan.saved.title')}
          onPress={() => router.navigate('/saved-forecasts')}
        />
      )}
    </ListCard>
  );
}

function WeekLink({ spot }: { spot: Spot }): ReactNode {
  const { t } = useTranslation();
  // Prefetches and stores the outlook, so that it is available offline later.
  useLiveOutlook(spot);
  return (
    <ListRow
      icon={CalendarDays}
      title={t('plan.week.title')}
      subtitle={t('plan.week.linkHint')}
      onPress={() => openWeek(spot)}
    />
  );
}
