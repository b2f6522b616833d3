import { listReadings, type LogEntry, PLOTTED_KEYS } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { DirectionView } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { ReadingPlot } from './reading-plot';

/** One plot for each reading that was logged at least twice, on a shared time axis. */
export function PlotsCard({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const plots = PLOTTED_KEYS.map((key) => ({ key, readings: listReadings(entries, key) })).filter(
    ({ readings }) => readings.length > 1,
  );
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last || plots.length === 0) return null;

  return (
    <Card>
      {plots.map(({ key, readings }) => (
        <ReadingPlot
          key={key}
          fieldKey={key}
          readings={readings}
          timeRangeMs={[Date.parse(first.time), Date.parse(last.time)]}
        />
      ))}
      <DirectionView direction="ltr" style={styles.axis}>
        {[first, last].map(({ id, time, utcOffsetMin }) => (
          <Text key={id} variant="small" color="secondary" style={styles.axisLabel}>
            {formatTime(Date.parse(time), 'dayTime', utcOffsetMin)}
          </Text>
        ))}
      </DirectionView>
      {entries.some(({ isForecast }) => isForecast) && (
        <Text variant="caption" color="secondary">
          {t('logbook.trip.forecastLegend')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.l,
    marginTop: -SPACE.s,
  },
  axisLabel: { flexShrink: 1 },
});
