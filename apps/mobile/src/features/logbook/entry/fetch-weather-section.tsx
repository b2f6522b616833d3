import { findMissingWavesReason } from '@seasick/core';
import type { Forecast } from '@seasick/core/api';
import {
  type FetchRequest,
  isFetchOutdated,
  listCredits,
  mergeForecast,
} from '@seasick/core/logbook';
import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getForecastFailure } from '../../../services/forecasts';
import { useServices } from '../../../services/services';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { CreditLink } from '../../../ui/marine/credit-link';
import { ForecastProvenance } from '../../../ui/marine/forecast-provenance';
import type { DraftProps } from './draft-props';

export function FetchWeatherSection({
  draft,
  updateDraft,
  onPositionMissing,
}: DraftProps & { onPositionMissing: () => void }): ReactNode {
  const { t } = useTranslation();
  const { weatherSource } = useServices();
  const {
    mutate,
    data: forecast,
    variables: request,
    error,
    isPending,
  } = useMutation({
    mutationFn: ({ lat, lon, time }: FetchRequest) => weatherSource.getForecast(lat, lon, time),
    onSuccess: (response, sentRequest) =>
      updateDraft((current) => mergeForecast(current, response, sentRequest)),
  });
  const isOutdated = isFetchOutdated(draft);
  const [storedCredit] = listCredits([draft]);

  function fetchWeather(): void {
    Keyboard.dismiss();
    if (draft.position) mutate({ ...draft.position, time: draft.time });
    else onPositionMissing();
  }

  return (
    <Column gap="s">
      <Button
        icon={CloudDownload}
        label={t('logbook.entry.fetchWeather')}
        isBusy={isPending}
        onPress={fetchWeather}
      />
      {error && (
        <Banner tone="caution" message={t(`forecast.failures.${getForecastFailure(error)}`)} />
      )}
      {isOutdated && (
        <Banner
          tone="caution"
          message={t('logbook.entry.fetchOutdated')}
          detail={t('logbook.entry.fetchOutdatedHint')}
        />
      )}
      {forecast && !isOutdated ? (
        <>
          <FetchResultBanner forecast={forecast} />
          {/* Its own warning for `unavailable` is about hazard checks, which an entry does not have. */}
          <ForecastProvenance source={{ ...forecast, unavailable: [] }} pin={request} />
        </>
      ) : (
        storedCredit && <CreditLink credit={storedCredit} />
      )}
    </Column>
  );
}

function FetchResultBanner({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  if (forecast.unavailable.length > 0)
    return <Banner tone="caution" message={t('logbook.entry.fetchIncomplete')} />;
  if (findMissingWavesReason(forecast))
    return <Banner tone="info" message={t('forecast.failures.noWaves')} />;
  return <Banner tone="success" message={t('logbook.entry.fetched')} />;
}
