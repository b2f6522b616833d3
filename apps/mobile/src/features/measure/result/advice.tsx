import { getMeasurementAdvice, type Measurement } from '@seasick/core';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';

export function Advice({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation();
  const { key, linksToRelief, warnsOfCarbonMonoxide, addsStormPrecautions } =
    getMeasurementAdvice(measurement);
  return (
    <>
      <Text isBold>{t(`measure.advice.${key}`)}</Text>
      {addsStormPrecautions && <Text>{t('measure.result.stormPrecautions')}</Text>}
      {warnsOfCarbonMonoxide && (
        <Banner
          tone="caution"
          message={t('measure.result.carbonMonoxide')}
          detail={t('measure.result.carbonMonoxideDetail')}
        />
      )}
      {linksToRelief && (
        <Button
          icon={LifeBuoy}
          label={t('measure.result.openRelief')}
          onPress={() => router.navigate('/guide?tab=relief')}
        />
      )}
    </>
  );
}
