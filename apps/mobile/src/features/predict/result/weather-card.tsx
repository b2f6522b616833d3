import { LOG_FIELDS, type Prediction } from '@seasick/core';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { ForecastProvenance } from '../../../ui/marine/forecast-provenance';

const SHOWN_KEYS = [
  'wmoCode',
  'windSpeedMs',
  'windGustMs',
  'windFromDeg',
  'airTempC',
  'seaTempC',
] as const;

export function WeatherCard({
  prediction: { forecast, spot },
}: {
  prediction: Prediction;
}): ReactNode {
  const { t } = useTranslation();
  const { formatField } = useFormatter();
  if (!forecast || !spot) return null;

  return (
    <Card title={t('result.weather')} icon={CloudSun}>
      {SHOWN_KEYS.map((key) => {
        const value = forecast[key];
        return (
          value !== null && (
            <DetailRow
              key={key}
              label={t(`fields.labels.${key}`)}
              value={formatField(LOG_FIELDS[key], value)}
            />
          )
        );
      })}
      <ForecastProvenance source={forecast} pin={spot} />
    </Card>
  );
}
