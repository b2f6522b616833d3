import { getDeviationG, getMeterZone, METER_ZONE_MIN_G } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '../../../ui/card';
import { Figure, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { useFormatG } from '../use-format-g';

const FULL_SCALE_G = 0.25;
const POINTER_WIDTH = 20;

const SEGMENTS = [
  { zone: 'green', color: 'meterGreen', maxG: METER_ZONE_MIN_G.amber },
  { zone: 'amber', color: 'meterAmber', maxG: METER_ZONE_MIN_G.red },
  { zone: 'red', color: 'meterRed', maxG: FULL_SCALE_G },
] as const;

function getScalePercent(deviationG: number): `${number}%` {
  return `${Math.round(Math.min(deviationG / FULL_SCALE_G, 1) * 100)}%`;
}

export function GMeter({ magnitudeG }: { magnitudeG: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatG = useFormatG();
  const currentZone = getMeterZone(magnitudeG);
  const force = formatG(magnitudeG);
  const zoneLabel = t(`measure.recording.zones.${currentZone}`);

  return (
    <Figure
      testID={`g-meter-${currentZone}`}
      label={t('measure.recording.meter', { force, zone: zoneLabel })}
    >
      <Card>
        <Row wraps style={styles.values}>
          <Text variant="title">{force}</Text>
          <Text variant="heading">{zoneLabel}</Text>
        </Row>
        <View>
          <View style={[styles.pointer, { start: getScalePercent(getDeviationG(magnitudeG)) }]}>
            <Svg width={POINTER_WIDTH} height={16}>
              <Path d="M0 0h20L10 14z" fill={colors.text} />
            </Svg>
          </View>
          <View style={styles.bar}>
            {SEGMENTS.map(({ zone, color, maxG }) => (
              <View
                key={zone}
                style={[
                  styles.segment,
                  {
                    width: getScalePercent(maxG - METER_ZONE_MIN_G[zone]),
                    backgroundColor: colors[color],
                    borderColor: colors.card,
                  },
                ]}
              />
            ))}
          </View>
        </View>
      </Card>
    </Figure>
  );
}

const styles = StyleSheet.create({
  values: { justifyContent: 'space-between' },
  pointer: { width: POINTER_WIDTH, marginStart: -POINTER_WIDTH / 2 },
  bar: { flexDirection: 'row' },
  segment: { height: 36, borderWidth: 1.5, borderRadius: 5 },
});
