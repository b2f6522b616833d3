import type { Spot } from '@seasick/core';
import { Redirect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { getForecastFailure } from '../../../services/forecasts';
import { goBack } from '../../../services/navigation';
import { useNowMs } from '../../../services/use-now';
import { useSavedOutlook } from '../../../services/use-saved-outlook';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { LoadingState } from '../../../ui/query-state';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Screen } from '../../../ui/screen';
import { SpotWeek } from './spot-week';
import { useLiveOutlook } from './use-live-outlook';
import { useWeekSpot } from './week-route';

export function WeekScreen(): ReactNode {
  const spot = useWeekSpot();
  return spot ? <SpotWeekScreen spot={spot} /> : <Redirect href="/" />;
}

function SpotWeekScreen({ spot }: { spot: Spot }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useNowMs();
  const liveQuery = useLiveOutlook(spot);
  const savedQuery = useSavedOutlook(spot, { enabled: !liveQuery.data });
  const outlook = liveQuery.data?.outlook ?? savedQuery.data;
  const failureMessage =
    liveQuery.isError && t(`forecast.failures.${getForecastFailure(liveQuery.error)}`);

  return (
    <Screen
      title={t('plan.week.title')}
      onBack={() => goBack('/')}
      headerActions={
        <IconButton
          variant="plain"
          icon={RefreshCw}
          label={t('plan.week.refresh')}
          isDisabled={liveQuery.isFetching}
          onPress={() => void liveQuery.refetch()}
        />
      }
    >
      {outlook && failureMessage && (
        <Banner
          tone="info"
          message={failureMessage}
          detail={t('plan.week.showingSaved', {
            age: formatAge(nowMs - Date.parse(outlook.fetchedAt)),
          })}
        />
      )}
      {liveQuery.data?.isSaved === false && <SaveFailedBanner />}
      {outlook && <SpotWeek spot={spot} outlook={outlook} />}
      {!outlook &&
        (failureMessage ? (
          <EmptyState
            icon={CloudOff}
            title={failureMessage}
            message={t('plan.week.nothingSaved')}
          />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}
