import { HOUR_MS } from '@seasick/core';
import { type Rating, splitByHour } from '@seasick/core/planning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { BarsLegend } from '../week/bars-legend';
import { ComfortBars } from '../week/comfort-bars';
import { HourGrid } from '../week/hour-grid';

export function HourlyCard({ departure }: { departure: Rating }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const hours = splitByHour(departure);
  const lastHourMs = Math.max(...hours.map(({ timeMs }) => timeMs));

  return (
    <Card title={t('plan.week.chartTitle')}>
      <View aria-hidden>
        <ComfortBars
          ratings={hours}
          span={{ startMs: departure.timeMs, endMs: lastHourMs + HOUR_MS }}
        />
        <Row wraps style={styles.axis}>
          <Text variant="caption" color="secondary">
            {formatTime(departure.timeMs, 'weekdayTime')}
          </Text>
          <Text variant="caption" color="secondary">
            {formatTime(lastHourMs, 'weekdayTime')}
          </Text>
        </Row>
      </View>
      <BarsLegend />
      <Button
        label={t(isExpanded ? 'passage.trip.hideHours' : 'passage.trip.showHours')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <HourGrid ratings={hours} />}
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { justifyContent: 'space-between' } });
