import { estimateSickShare, type Measurement } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { DetailRow } from '../../../ui/detail-row';
import { Column, Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useFormatG } from '../use-format-g';

const EXPOSURE_H = 2;

export function MotionFigures({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const formatG = useFormatG();
  const { peakG, rmsAccelMs2, sickeningRmsMs2 } = measurement;
  const sickShare = estimateSickShare([{ startH: 0, endH: EXPOSURE_H, sickeningRmsMs2 }]);
  return (
    <>
      <DetailRow label={t('measure.result.peak')} value={formatG(peakG)} />
      <DetailRow
        label={t('measure.result.rms')}
        value={formatQuantity('acceleration', rmsAccelMs2)}
        explanation={t('measure.result.rmsMeaning')}
      />
      <DetailRow
        label={t('measure.result.sickening')}
        value={formatQuantity('acceleration', sickeningRmsMs2)}
        explanation={t('measure.result.sickeningMeaning')}
      />
      <Divider />
      <Column accessible gap="xs">
        <Text isBold>
          {t(`comfort.sickShare.${sickShare.kind}`, { ...sickShare, count: EXPOSURE_H })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('measure.result.snapshot')}
        </Text>
      </Column>
    </>
  );
}
