import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

const SEAT = { x: -70, y: -70, width: 140, height: 140, rx: 12 };
const PHONE = { x: -27, y: -52, width: 54, height: 104, rx: 10 };

/** Projects a plan view onto a horizontal plane whose centre is at `centerY`. */
function getPlaneTransform(centerY: number): string {
  return `matrix(0.87 0.42 -0.87 0.42 125 ${centerY})`;
}

/** A phone lying screen up on a planked cockpit seat. */
export function FlatPhoneDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={150} viewBox="0 0 250 146">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colors.outline}>
            <Rect {...SEAT} transform={getPlaneTransform(87)} fill={colors.outline} />
            <G transform={getPlaneTransform(81)}>
              <Rect {...SEAT} fill={colors.background} />
              <Path d="M-70-42h140M-70-14h140M-70 14h140M-70 42h140" strokeWidth={1} />
            </G>
          </G>
          <G stroke={colors.text}>
            <Rect {...PHONE} transform={getPlaneTransform(81)} fill={colors.text} />
            <G transform={getPlaneTransform(76)}>
              <Rect {...PHONE} fill={colors.card} />
              <Rect
                x={-22}
                y={-47}
                width={44}
                height={94}
                rx={6}
                fill={colors.tint}
                stroke="none"
              />
              <Path d="M-6-41h12M-9 42h18" strokeWidth={3} />
            </G>
          </G>
          <Path
            d="M125 6v66M116 15l9-9l9 9M116 63l9 9l9-9"
            stroke={colors.action}
            strokeWidth={3.5}
          />
        </G>
      </Svg>
    </View>
  );
}
