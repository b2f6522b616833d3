import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { useMeasurement } from '../queries';

export function ForecastBanner({ score }: { score: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  return (
    <Banner
      tone="info"
      message={t('logbook.entry.isForecast')}
      detail={
        score === null ? undefined : t('logbook.entry.scoreHint', { score: formatScore(score) })
      }
    />
  );
}

export function MeasurementCard({ measurementId }: { measurementId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: measurement } = useMeasurement(measurementId);
  if (!measurement) return null;
  return (
    <Card>
      <DetailRow
        label={t('logbook.entry.measuredSea')}
        value={t(`measure.seaStates.${measurement.seaState}`)}
      />
      <DetailRow
        label={t('logbook.entry.feeling')}
        value={t(`measure.feelings.${measurement.feeling}`)}
      />
    </Card>
  );
}
