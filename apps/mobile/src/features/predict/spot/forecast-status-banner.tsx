import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { useSeaForm } from '../sea-form-context';
import { ForecastFailureBanner } from './forecast-failure-banner';

/** Says why the latest request filled no waves. */
export function ForecastStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const [{ request, status }] = useSeaForm();
  if (!request || status === 'ready' || status === 'loading') return null;
  if (status === 'noWaves') {
    return (
      <Banner
        tone="caution"
        message={t('forecast.failures.noWaves')}
        detail={t('forecast.noWavesHint')}
      />
    );
  }
  return <ForecastFailureBanner request={request} failure={status} />;
}
