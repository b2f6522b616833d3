import { SEA_STATES, type SeaState } from '@seasick/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { type ColorName, useTheme } from '../../../ui/theme';

const SEA_STATE_COLORS: Record<SeaState, ColorName> = {
  calm: 'meterGreen',
  slight: 'meterGreen',
  moderate: 'meterAmber',
  rough: 'meterAmber',
  very_rough: 'meterRed',
  storm: 'meterRed',
};

/** Six rising bars, filled up to `seaState`. It always stands beside the sea state's name. */
export function SeaStateScale({
  seaState,
  height,
}: {
  seaState: SeaState;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  const fillColor = colors[SEA_STATE_COLORS[seaState]];
  return (
    <View aria-hidden>
      <Svg width={height * 1.5} height={height} viewBox="0 0 60 40">
        {SEA_STATES.map((barSeaState, index) => {
          const isFilled = index <= SEA_STATES.indexOf(seaState);
          const barHeight = 8 + 6 * index;
          return (
            <Rect
              key={barSeaState}
              x={1.5 + 10 * index}
              y={39 - barHeight}
              width={7}
              height={barHeight}
              rx={1.5}
              fill={isFilled ? fillColor : 'none'}
              stroke={isFilled ? fillColor : colors.outline}
            />
          );
        })}
      </Svg>
    </View>
  );
}
