import {
  getWaveSector,
  PREDICT_FIELDS,
  type PredictFieldKey,
  type Prediction,
} from '@seasick/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';

export function InputsCard({ prediction }: { prediction: Prediction }): ReactNode {
  const { t } = useTranslation();
  const { formatField } = useFormatter();
  const { boat, waveFromDeg } = prediction;
  const values = { ...prediction, ...boat };
  const hasWaves = prediction.wavePeriodS > 0;

  function renderRow(key: PredictFieldKey): ReactNode {
    return (
      <DetailRow
        label={t(`fields.labels.${key}`)}
        value={formatField(PREDICT_FIELDS[key], values[key])}
      />
    );
  }

  return (
    <Card title={t('result.inputs')} icon={ClipboardList}>
      {renderRow('waveHeightM')}
      {hasWaves && renderRow('wavePeriodS')}
      {hasWaves && renderRow('waveFromDeg')}
      <Divider />
      <DetailRow label={t('fields.boatType')} value={t(`fields.boatTypes.${boat.type}`)} />
      {renderRow('lengthM')}
      {renderRow('speedKn')}
      {renderRow('headingDeg')}
      {hasWaves && (
        <Text color="secondary">
          {t(`comfort.waveSectors.${getWaveSector(waveFromDeg, boat.headingDeg)}`)}
        </Text>
      )}
    </Card>
  );
}
