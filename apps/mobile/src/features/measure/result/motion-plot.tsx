import {
  getAxisMeanG,
  getSampledDurationS,
  type MotionSample,
  RUN_DURATION_S,
} from '@seasick/core';
import { line } from 'd3-shape';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useFormatter } from '../../../i18n/formatter';
import { Figure, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { useFormatG } from '../use-format-g';

const WIDTH = 300;
const HEIGHT = 100;
/** Keeps a calm run looking flat, where a fitted axis would magnify sensor noise. */
const MIN_AXIS_LIMIT_G = 0.2;

function createTracePath(samples: MotionSample[], axisLimitG: number): string {
  const startS = samples[0]?.timeS ?? 0;
  const durationS = getSampledDurationS(samples);
  const meanZ = getAxisMeanG(samples, 'z');
  const createPath = line<MotionSample>()
    .x(({ timeS }) => (WIDTH * (timeS - startS)) / durationS)
    .y(({ z }) => (HEIGHT / 2) * (1 - (z - meanZ) / axisLimitG));
  return createPath(samples) ?? '';
}

export function MotionPlot({
  samples,
  peakG,
}: {
  samples: MotionSample[];
  peakG: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const formatG = useFormatG();
  const axisLimitG = Math.max(MIN_AXIS_LIMIT_G, Math.ceil(peakG * 10) / 10);
  const tracePath = useMemo(() => createTracePath(samples, axisLimitG), [samples, axisLimitG]);

  return (
    <Figure label={t('measure.result.plot', { peak: formatG(peakG) })}>
      <Row gap="xs">
        <Text variant="small" color="secondary">
          ±
        </Text>
        <Text variant="small" color="secondary">
          {formatG(axisLimitG)}
        </Text>
      </Row>
      <Row style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect width={WIDTH} height={HEIGHT} rx={4} fill={colors.tint} />
          <Path
            d={`M0 ${HEIGHT / 2}H${WIDTH}M${WIDTH / 2} 0V${HEIGHT}`}
            stroke={colors.outline}
            strokeWidth={0.5}
          />
          <Path
            d={tracePath}
            fill="none"
            stroke={colors.action}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </Row>
      <Row style={styles.timeAxis}>
        {[0, RUN_DURATION_S / 2, RUN_DURATION_S].map((timeS) => (
          <Text key={timeS} variant="small" color="secondary">
            {formatQuantity('period', timeS)}
          </Text>
        ))}
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  plot: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  timeAxis: { justifyContent: 'space-between' },
});
