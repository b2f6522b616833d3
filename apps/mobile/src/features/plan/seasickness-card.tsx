import {
  estimateSickPercent,
  estimateSickShare,
  type Exposure,
  MAX_DOSE_DURATION_H,
  type SickShare,
} from '@seasick/core';
import { LIKELY_SICK_PERCENT } from '@seasick/core/planning';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LiveText } from '../../ui/live-text';
import { Text } from '../../ui/text';
import { CrewPictogram } from './crew-pictogram';

interface SeasicknessCardProps {
  exposures: Exposure[];
  formatShare: (share: SickShare) => string;
  notes?: string[];
  /** Controls. They come first, so that they stay in place when the text changes length. */
  children?: ReactNode;
}

export function SeasicknessCard({
  exposures,
  formatShare,
  notes = [],
  children,
}: SeasicknessCardProps): ReactNode {
  const { t } = useTranslation();
  const share = estimateSickShare(exposures);
  const isLongTrip = exposures.some(({ endH }) => endH > MAX_DOSE_DURATION_H);
  return (
    <Card title={t('plan.seasickness.title')} icon={Users}>
      {children}
      <LiveText isBold>{formatShare(share)}</LiveText>
      {share.kind === 'oneIn' && <CrewPictogram groupSize={share.groupSize} />}
      {notes.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
      <Text variant="caption" color="secondary">
        {t('plan.seasickness.scope')} {isLongTrip && t('plan.seasickness.worstHours')}
      </Text>
      {estimateSickPercent(exposures) >= LIKELY_SICK_PERCENT && (
        <Button
          icon={LifeBuoy}
          label={t('plan.seasickness.prevent')}
          onPress={() => router.navigate('/guide?tab=prevent')}
        />
      )}
    </Card>
  );
}
