import { LOG_FIELDS } from '@seasick/core';
import type { PlottedKey, Reading } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '../../../i18n/formatter';
import { DetailRow } from '../../../ui/detail-row';
import { Figure } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { getPlotPaths, getValueRange, PLOT_SIZE, type Range } from './plot-geometry';

interface ReadingPlotProps {
  fieldKey: PlottedKey;
  readings: Reading[];
  timeRangeMs: Range;
}

export function ReadingPlot({ fieldKey, readings, timeRangeMs }: ReadingPlotProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return null;

  const formatValue = (value: number): string =>
    formatQuantity(LOG_FIELDS[fieldKey].quantity, value);
  const label = t(`fields.labels.${fieldKey}`);
  const [minValue, maxValue] = getValueRange(readings);
  const min = formatValue(minValue);
  const max = formatValue(maxValue);
  const paths = getPlotPaths(fieldKey, readings, timeRangeMs);

  return (
    <View>
      <DetailRow
        label={label}
        value={min === max ? min : t('logbook.range', { from: min, to: max })}
      />
      <Figure
        label={t('logbook.trip.plot', {
          reading: label,
          first: formatValue(first.value),
          last: formatValue(last.value),
          min,
          max,
        })}
        style={styles.figure}
      >
        <Svg viewBox={`0 0 ${PLOT_SIZE.width} ${PLOT_SIZE.height}`} width="100%" height="100%">
          <Path d={paths.area} fill={colors.tint} />
          <Path
            d={paths.line}
            fill="none"
            stroke={colors.action}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path d={paths.observedDots} fill={colors.action} />
          <Path
            d={paths.forecastDots}
            fill={colors.card}
            stroke={colors.action}
            strokeWidth={1.5}
          />
        </Svg>
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { aspectRatio: PLOT_SIZE.width / PLOT_SIZE.height } });
