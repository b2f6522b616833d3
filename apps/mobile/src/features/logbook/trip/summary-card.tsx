import { getBeaufortForce } from '@seasick/core';
import { getTripStatistics, type LogEntry } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '../../../data/trip-repository';
import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { useTripDescription } from '../use-trip-description';

interface SummaryCardProps {
  trip: TripSummary;
  sample: LogEntry[];
  /** Whether `sample` holds every entry of the trip. */
  isComplete: boolean;
}

export function SummaryCard({ trip, sample, isComplete }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const description = useTripDescription(trip);
  const { distanceM, maxWaveHeightM, maxWindSpeedMs } = getTripStatistics(sample);

  /** A track through only some of the entries gives a lower bound. */
  function formatDistance(trackLengthM: number): string {
    const distance = formatQuantity('distance', trackLengthM);
    return isComplete ? distance : t('logbook.trip.atLeast', { distance });
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" isBold style={styles.description}>
        {description.join(' · ')}
      </Text>
      {distanceM !== null && (
        <Statistic label={t('logbook.trip.distance')} value={formatDistance(distanceM)} />
      )}
      {maxWaveHeightM !== null && (
        <Statistic
          label={t('logbook.trip.maxWaves')}
          value={formatQuantity('length', maxWaveHeightM)}
        />
      )}
      {maxWindSpeedMs !== null && (
        <Statistic
          label={t('logbook.trip.maxWind')}
          value={formatQuantity('windSpeed', maxWindSpeedMs)}
          suffix={t('logbook.trip.beaufortShort', { force: getBeaufortForce(maxWindSpeedMs) })}
        />
      )}
    </Card>
  );
}

interface StatisticProps {
  label: string;
  value: string;
  suffix?: string;
}

function Statistic({ label, value, suffix }: StatisticProps): ReactNode {
  return (
    <View accessible style={styles.statistic}>
      <View style={styles.value}>
        <Text variant="heading">{value}</Text>
        {suffix !== undefined && (
          <Text variant="caption" isBold>
            {suffix}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  description: { width: '100%' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
