import { isExpired, type OutlooksByPosition } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '../../../services/use-now';
import { Banner } from '../../../ui/banner';
import { ForecastProvenance } from '../../../ui/marine/forecast-provenance';

/** A passage's forecast is as old, and as incomplete, as that of its worst point. */
export function PassageProvenance({ outlooks }: { outlooks: OutlooksByPosition }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const oldestFirst = Object.values(outlooks).sort(
    (a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt),
  );
  const [oldest] = oldestFirst;
  if (!oldest) return null;
  return (
    <>
      {isExpired(oldest, nowMs) && (
        <Banner
          tone="caution"
          message={t('plan.week.expired')}
          detail={t('plan.week.expiredDetail')}
        />
      )}
      <ForecastProvenance
        source={{ ...oldest, unavailable: oldestFirst.flatMap(({ unavailable }) => unavailable) }}
      />
    </>
  );
}
