import type { Feeling } from '@seasick/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

const FACE_PATHS: Record<Feeling, string> = {
  fine: 'M17 18v3M31 18v3M15 29q9 9 18 0',
  uneasy: 'M17 18v3M31 18v3M17 33l14-2',
  nauseous: 'M14 21l6-2M34 21l-6-2M14 32q2.5-4 5 0t5 0t5 0t5 0',
  sick: 'M14 16l6 3l-6 3M34 16l-6 3l6 3M17 36q0-8 7-8t7 8z',
};

export function FeelingFace({ feeling }: { feeling: Feeling }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={48} height={48}>
      <G stroke={colors.action} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={24} cy={24} r={22} fill={colors.tint} />
        <Path d={FACE_PATHS[feeling]} fill="none" />
      </G>
    </Svg>
  );
}
