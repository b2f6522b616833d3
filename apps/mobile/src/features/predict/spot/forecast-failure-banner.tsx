import { findForecast, findMissingWavesReason } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import type { ForecastFailure } from '../../../services/forecasts';
import { useNowMs } from '../../../services/use-now';
import { useSavedOutlook } from '../../../services/use-saved-outlook';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/layout';
import type { ForecastRequest } from '../sea-form';
import { useSeaForm } from '../sea-form-context';
import { useForecastRequests } from './use-forecast-requests';

interface ForecastFailureBannerProps {
  request: ForecastRequest;
  failure: ForecastFailure;
}

export function ForecastFailureBanner({ request, failure }: ForecastFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useNowMs();
  const [, dispatch] = useSeaForm();
  const { repeatRequest } = useForecastRequests();
  const { data: savedOutlook } = useSavedOutlook(request.spot);
  const forecast = savedOutlook && findForecast(savedOutlook, request.timeMs);
  const isFailedPick = request.isPick && failure !== 'outOfRange';

  return (
    <Banner
      tone="caution"
      message={isFailedPick ? t('forecast.pickFailed') : t(`forecast.failures.${failure}`)}
    >
      <ButtonRow>
        {forecast && !findMissingWavesReason(forecast) && (
          <Button
            isCompact
            label={t('forecast.useSaved', {
              age: formatAge(nowMs - Date.parse(forecast.fetchedAt)),
            })}
            onPress={() => dispatch({ type: 'received', request, forecast })}
          />
        )}
        <Button isCompact label={t('common.retry')} onPress={() => repeatRequest(request)} />
      </ButtonRow>
    </Banner>
  );
}
