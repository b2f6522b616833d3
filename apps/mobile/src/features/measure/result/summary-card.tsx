import { getMeasurementAdvice, type Measurement } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Column, Divider, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Advice } from './advice';
import { SeaStateScale } from './sea-state-scale';

interface SummaryCardProps {
  measurement: Measurement;
  /** Actions, shown below the advice. */
  children: ReactNode;
}

export function SummaryCard({ measurement, children }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { seaState, feeling, isMostlyVibration } = measurement;
  const advice = getMeasurementAdvice(measurement);
  const seaStateLabel = t(`measure.seaStates.${seaState}`);

  // VoiceOver keeps only the last announcement, so this one repeats the banners.
  useAnnouncement(
    [
      isMostlyVibration && t('measure.result.vibration'),
      seaStateLabel,
      t(`measure.advice.${advice.key}`),
      advice.warnsOfCarbonMonoxide && t('measure.result.carbonMonoxide'),
    ]
      .filter(Boolean)
      .join('. '),
  );

  return (
    <Card>
      {isMostlyVibration && (
        <Banner
          tone="info"
          message={t('measure.result.vibration')}
          detail={t('measure.result.vibrationDetail')}
        />
      )}
      <Column>
        <Row>
          <Column fills>
            <Text variant="caption" color="secondary" isBold>
              {t('measure.result.seaState')}
            </Text>
            <Heading testID="sea-state" variant="title">
              {seaStateLabel}
            </Heading>
          </Column>
          <SeaStateScale seaState={seaState} height={52} />
        </Row>
        <Text variant="caption" color="secondary">
          {t('measure.result.seaStateMeaning')}
        </Text>
      </Column>
      <Divider />
      <Text variant="caption" color="secondary" isBold>
        {t('measure.result.feeling', { feeling: t(`measure.feelings.${feeling}`) })}
      </Text>
      <Advice measurement={measurement} />
      {children}
    </Card>
  );
}
