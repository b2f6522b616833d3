import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

const FIGURE = 'M6 7a5 5 0 1 0 10 0a5 5 0 1 0-10 0M2 25v-2a9 8 0 0 1 18 0v2z';
const CELL = { width: 24, height: 30 };
const FIGURES_PER_ROW = 10;
/** A larger crowd cannot be counted at a glance. */
const MAX_GROUP_SIZE = 20;

/** `groupSize` people, of whom the first is sick. It repeats the sentence beside it. */
export function CrewPictogram({ groupSize }: { groupSize: number }): ReactNode {
  const { colors } = useTheme();
  if (groupSize > MAX_GROUP_SIZE) return null;
  return (
    <Svg
      aria-hidden
      width={CELL.width * Math.min(groupSize, FIGURES_PER_ROW)}
      height={CELL.height * Math.ceil(groupSize / FIGURES_PER_ROW)}
    >
      {Array.from({ length: groupSize }, (_, index) => (
        <Path
          key={index}
          d={FIGURE}
          transform={`translate(${CELL.width * (index % FIGURES_PER_ROW)} ${CELL.height * Math.floor(index / FIGURES_PER_ROW)})`}
          fill={index === 0 ? colors.queasy : colors.tint}
          stroke={index === 0 ? colors.text : colors.outline}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
