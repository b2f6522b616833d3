import type { Measurement } from '@seasick/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ButtonRow, Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { AddToTripButton } from '../result/add-to-trip-button';
import { Advice } from '../result/advice';
import { MotionFigures } from '../result/motion-figures';
import { SeaStateScale } from '../result/sea-state-scale';

interface HistoryRowProps {
  measurement: Measurement;
  onDelete: (measurementId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  measurement,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, seaState, feeling, startedAt, isMostlyVibration } = measurement;
  const captions = [
    ...(isMostlyVibration ? [t('measure.result.vibration')] : []),
    t('measure.result.feeling', { feeling: t(`measure.feelings.${feeling}`) }),
    formatTime(Date.parse(startedAt), 'dateTime'),
  ];

  return (
    <Card>
      <Touchable
        testID="history-row"
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <SeaStateScale seaState={seaState} height={32} />
          <Column fills>
            <Text isBold>{t(`measure.seaStates.${seaState}`)}</Text>
            <Text variant="caption" color="secondary">
              {captions.join('\n')}
            </Text>
          </Column>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondary" size={20} />
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          <ButtonRow>
            <Button variant="danger" label={t('common.delete')} onPress={() => onDelete(id)} />
            <AddToTripButton measurementId={id} />
          </ButtonRow>
          <Advice measurement={measurement} />
          <Divider />
          <MotionFigures measurement={measurement} />
        </>
      )}
    </Card>
  );
});
