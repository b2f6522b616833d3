import { getWaveSector } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useFormatter } from '../../../i18n/formatter';
import { Column, Figure } from '../../../ui/layout';
import { BoatMark, CardinalLabels, TickRing, WaveArrow } from '../../../ui/marine/compass-marks';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

interface WaveCompassProps {
  headingDeg: number | null;
  waveFromDeg: number | null;
}

export function WaveCompass({ headingDeg, waveFromDeg }: WaveCompassProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDirection } = useFormatter();
  const isComplete = headingDeg !== null && waveFromDeg !== null;
  const label = isComplete
    ? t('predict.compassLabel', {
        heading: formatDirection(headingDeg),
        waveDirection: formatDirection(waveFromDeg),
      })
    : t('predict.compassIncomplete');

  return (
    <Column gap="xs">
      <Figure label={label} style={styles.compass}>
        <Svg width={200} height={200} viewBox="-100 -100 200 200">
          <Circle r={78} fill={colors.tint} stroke={colors.outline} strokeWidth={1.5} />
          <TickRing radius={75} />
          <CardinalLabels radius={90} />
          {waveFromDeg !== null && <WaveArrow waveFromDeg={waveFromDeg} radius={61} />}
          {headingDeg !== null && <BoatMark headingDeg={headingDeg} />}
        </Svg>
      </Figure>
      <Text isBold={isComplete} isCentered>
        {isComplete ? t(`comfort.waveSectors.${getWaveSector(waveFromDeg, headingDeg)}`) : label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ compass: { alignSelf: 'center' } });
