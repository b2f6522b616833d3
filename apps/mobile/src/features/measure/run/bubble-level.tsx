import { isFlat, MAX_TILT_DEG, type Tilt } from '@seasick/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

// One unit is one degree, so the bubble touches the inner ring exactly at the limit.
const BUBBLE_RADIUS = 8;
const FULL_SCALE_DEG = 42;
const LIMIT_RADIUS = MAX_TILT_DEG + BUBBLE_RADIUS;
const RIM_RADIUS = FULL_SCALE_DEG + BUBBLE_RADIUS;

export function BubbleLevel({ tilt }: { tilt: Tilt | undefined }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={190} viewBox="-54 -52 108 108">
        <Circle r={RIM_RADIUS} fill={colors.card} stroke={colors.outline} />
        <Circle r={LIMIT_RADIUS} fill={colors.tint} stroke={colors.text} />
        <Path d="M-50 0h100M0-50v100" stroke={colors.outline} strokeWidth={0.5} />
        {tilt && (
          <Circle
            cy={-Math.min(tilt.angleDeg, FULL_SCALE_DEG)}
            r={BUBBLE_RADIUS}
            transform={`rotate(${Math.round(tilt.raisedSideDeg)})`}
            fill={isFlat(tilt) ? colors.meterGreen : colors.meterAmber}
            stroke={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}
