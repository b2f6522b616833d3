import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Column, Figure } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { GuideText } from '../font/guide-text';

const VIEW_BOX = { width: 300, height: 130 };
const MAX_WIDTH = 380;

interface DrawingProps {
  name: 'horizon' | 'boatMotion' | 'wristPoint';
  /** SVG shapes in `VIEW_BOX` coordinates. They inherit an outline in the text colour. */
  children: ReactNode;
}

export function Drawing({ name, children }: DrawingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="s">
      <Figure label={t(`guide.drawings.${name}.label`)} style={styles.figure}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        >
          <G
            fill="none"
            stroke={colors.text}
            strokeWidth={1.8}
            strokeLinejoin="round"
            strokeLinecap="round"
          >
            {children}
          </G>
        </Svg>
      </Figure>
      <GuideText variant="caption" color="secondary">
        {t(`guide.drawings.${name}.caption`)}
      </GuideText>
    </Column>
  );
}

/** Marks the point that a drawing's caption refers to. */
export function PointMarker({ x, y }: { x: number; y: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <G stroke={colors.action}>
      <Circle cx={x} cy={y} r={9} fill={colors.card} strokeWidth={2.5} />
      <Circle cx={x} cy={y} r={3.5} fill={colors.action} />
    </G>
  );
}

const styles = StyleSheet.create({
  figure: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    alignSelf: 'center',
  },
});
