// SVG elements for north-up drawings whose origin is the centre of the compass.
import { toRadians } from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text } from 'react-native-svg';

import { useTheme } from '../theme';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;
const LABEL_FONT_SIZE = 14;
const TICK_WIDTH = 1.5;

export function CardinalLabels({ radius }: { radius: number }): ReactNode {
  const { t } = useTranslation();
  const { colors, fontFamily } = useTheme();
  return CARDINAL_POINTS.map((point, index) => (
    <Text
      key={point}
      x={radius * Math.sin(toRadians(index * 90))}
      y={LABEL_FONT_SIZE / 3 - radius * Math.cos(toRadians(index * 90))}
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={LABEL_FONT_SIZE}
      fontWeight="600"
      fill={colors.secondary}
    >
      {t(`fields.compass.${point}`)}
    </Text>
  ));
}

/** One tick for each of the 32 points of the compass. */
export function TickRing({ radius }: { radius: number }): ReactNode {
  const { colors } = useTheme();
  const gapLength = (2 * Math.PI * radius) / 32 - TICK_WIDTH;
  return (
    <Circle
      r={radius}
      fill="none"
      stroke={colors.outline}
      strokeWidth={6}
      strokeDasharray={[TICK_WIDTH, gapLength]}
      strokeDashoffset={TICK_WIDTH / 2}
    />
  );
}

/** A deck plan 52 units long, with the bow on `headingDeg`. */
export function BoatMark({ headingDeg }: { headingDeg: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`rotate(${headingDeg})`}>
      <Path d="M0-27C11-14 13 4 8.5 25h-17C-13 4-11-14 0-27z" fill={colors.text} />
      <Path d="M-4.5 6h9l-1 13h-7z" fill={colors.card} />
    </G>
  );
}

/** Crests at `radius` on the side that the waves come from, and an arrow the way that they travel. */
export function WaveArrow({
  waveFromDeg,
  radius,
}: {
  waveFromDeg: number;
  radius: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <G
      transform={`rotate(${waveFromDeg}) translate(0 ${-radius})`}
      stroke={colors.action}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        testID="wave-crests"
        d="M-14 0q3.5-4 7 0t7 0t7 0t7 0M-14 7q3.5-4 7 0t7 0t7 0t7 0"
        fill="none"
      />
      <Path testID="wave-arrowhead" d="M-6 15h12l-6 9z" fill={colors.action} />
    </G>
  );
}
