import { MAX_SCORE, VERDICT_MIN_SCORES } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '../../../i18n/formatter';
import { createArcPath } from '../../../ui/arc-path';
import { Figure } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { type ColorName, useTheme } from '../../../ui/theme';

const SIZE = 232;
const RADII = { innerRadius: 84, outerRadius: 106 };
const START_DEG = -135;
const SWEEP_DEG = 270;

function getAngleDeg(score: number): number {
  return START_DEG + (SWEEP_DEG * score) / MAX_SCORE;
}

interface ScoreRingProps {
  score: number;
  color: ColorName;
  label: string;
  /** Sits in the gap at the bottom of the ring. */
  children: ReactNode;
}

export function ScoreRing({ score, color, label, children }: ScoreRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatScore } = useFormatter();
  return (
    <Figure label={label} style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        style={styles.arcs}
      >
        <Path
          d={createArcPath(RADII, START_DEG, getAngleDeg(MAX_SCORE))}
          fill={colors.card}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Path
          d={createArcPath(RADII, START_DEG, getAngleDeg(score))}
          fill={colors[color]}
          stroke={colors.text}
          strokeWidth={1.5}
        />
        {[...Object.values(VERDICT_MIN_SCORES), MAX_SCORE].map((tickScore) => (
          <Path
            key={tickScore}
            d="M0-109v-6"
            transform={`rotate(${getAngleDeg(tickScore)})`}
            stroke={colors.outline}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {/* The numerals are already far larger than body text at 200%, and must stay inside the ring. */}
      <Text testID="score" variant="score" allowFontScaling={false}>
        {formatScore(score)}
      </Text>
      <Text variant="caption" color="secondary" allowFontScaling={false} style={styles.scale}>
        {t('comfort.outOfTen')}
      </Text>
      <View style={styles.drawing}>{children}</View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, alignSelf: 'center', alignItems: 'center', paddingTop: 58 },
  arcs: { position: 'absolute', top: 0 },
  scale: { marginTop: -2 },
  drawing: { marginTop: 4 },
});
