import { listLegs, type Passage } from '@seasick/core/planning';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';

export function LegsCard({
  passage,
  children,
}: {
  passage: Passage;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDirection, formatQuantity } = useFormatter();
  return (
    <Card title={t('passage.editor.title')} icon={Route}>
      {listLegs(passage.waypoints).map(({ waypointIndex, headingDeg, distanceM }) => (
        <DetailRow
          key={waypointIndex}
          label={t('passage.plan.leg', { from: waypointIndex + 1, to: waypointIndex + 2 })}
          value={`${formatDirection(headingDeg)} · ${formatQuantity('distance', distanceM)}`}
        />
      ))}
      {children}
    </Card>
  );
}
