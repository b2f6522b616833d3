import { getPositionKey, hasWaves } from '@seasick/core';
import type { OutlooksByPosition, Stage } from '@seasick/core/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';

export function UnknownPointsBanner({
  stages,
  outlooks,
}: {
  stages: Stage[];
  outlooks: OutlooksByPosition;
}): ReactNode {
  const { t } = useTranslation();
  // A return trip passes each position twice.
  const positions = [...new Set(stages.map(({ position }) => position))];
  const missingCount = positions.filter(
    (position) => !outlooks[getPositionKey(position)]?.hours.some(hasWaves),
  ).length;
  return (
    missingCount > 0 && (
      <Banner
        tone="caution"
        message={t('passage.departures.unknownPoints', {
          missing: missingCount,
          total: positions.length,
        })}
        detail={t('passage.departures.unknownPointsDetail')}
      />
    )
  );
}
