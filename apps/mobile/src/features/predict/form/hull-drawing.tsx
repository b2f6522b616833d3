import type { BoatType } from '@seasick/core';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { type ColorName, useTheme } from '../../../ui/theme';

/** The catamaran is seen from ahead, where its two hulls show. */
const DRAWINGS: Record<BoatType, { hull: string; topsides: string }> = {
  monohull: {
    hull: 'M11 36h44q-4 6-10 7H17q-4-2-6-7z',
    topsides: 'M32 36V2M29 6Q24 20 15 31h14zM35 6q12 11 16 25H35z',
  },
  catamaran: {
    hull: 'M9 33h46q0 7-5 11q-4-3-5-8H19q-1 5-5 8q-5-4-5-11z',
    topsides: 'M19 33l4-6h18l4 6M32 27V2M35 5q10 7 12 18H35zM32 4L11 33',
  },
  motorboat: {
    hull: 'M8 33l51-4q-4 11-15 14H9z',
    topsides: 'M18 32l2-12h16l10 10M17 20h20M29 20v11M23 20l-2-7M2 39h3',
  },
};

export function HullDrawing({ type, color }: { type: BoatType; color: ColorName }): ReactNode {
  const strokeColor = useTheme().colors[color];
  return (
    <Svg aria-hidden width={64} height={50} viewBox="0 0 64 50">
      <G
        fill="none"
        stroke={strokeColor}
        strokeWidth={1.8}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path d={DRAWINGS[type].hull} fill={strokeColor} />
        <Path d={DRAWINGS[type].topsides} />
        <Path d="M4 47q3.5 3 7 0t7 0t7 0t7 0t7 0t7 0t7 0t7 0" strokeWidth={1.2} />
      </G>
    </Svg>
  );
}
