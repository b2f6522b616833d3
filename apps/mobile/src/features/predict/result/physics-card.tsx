import type { Prediction } from '@seasick/core';
import { router } from 'expo-router';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';

export function PhysicsCard({ prediction }: { prediction: Prediction }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Card title={t('result.physics')} icon={DraftingCompass}>
      {prediction.encounterPeriodS > 0 && (
        <DetailRow
          label={t('result.encounterPeriod')}
          value={formatQuantity('period', prediction.encounterPeriodS)}
          explanation={t('result.encounterPeriodMeaning')}
        />
      )}
      <DetailRow
        label={t('result.weightedAccel')}
        value={formatQuantity('acceleration', prediction.weightedAccel)}
        explanation={t('result.weightedAccelMeaning')}
      />
      <Button label={t('model.title')} onPress={() => router.navigate('/model')} />
    </Card>
  );
}
