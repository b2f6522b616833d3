import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { Drawing, PointMarker } from './drawing';

const PATHS = {
  forearmAndThumb: 'M298 36L134 45q-12 0-22-10Q98 20 76 9q-10-4-13 3q-2 6 6 12l17 17',
  fingers:
    'M86 41H22a7 7 0 0 0 0 14h42H12a7 7 0 0 0 0 14h50H18a7 7 0 0 0 0 14h46H34a6.5 6.5 0 0 0 0 13',
  palmEdge: 'M34 96h36q32 5 50-2q8-3 16-3L298 100',
  crease: 'M132 49q-4 19 0 38',
  tendons: 'M136 63l136-4M136 73l136 4',
  measuringFingers: 'M134 128V62a8 8 0 0 1 16 0v66V56a8 8 0 0 1 16 0v72V62a8 8 0 0 1 16 0v66',
};

export function WristPointDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawing name="wristPoint">
      <Path d={PATHS.forearmAndThumb} />
      <Path d={PATHS.fingers} />
      <Path d={PATHS.palmEdge} />
      <Path d={PATHS.crease} stroke={colors.outline} />
      <Path d={PATHS.tendons} stroke={colors.outline} strokeDasharray="5 5" />
      <Path d={PATHS.measuringFingers} fill={colors.tint} />
      <PointMarker x={193} y={68} />
    </Drawing>
  );
}
