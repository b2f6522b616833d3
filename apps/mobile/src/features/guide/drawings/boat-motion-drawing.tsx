import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { Drawing, PointMarker } from './drawing';

const PATHS = {
  water: 'M0 98q15-6 30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0V130H0z',
  keelAndRudder: 'M136 106l-3 19h22l10-19M66 100l-2 17h8l6-15',
  hull: 'M42 80q110 3 220-6q-14 22-40 28q-80 9-166-2z',
  cabin: 'M104 81l4-11h70l20 8',
  rig: 'M160 70V3M155 8Q132 42 92 63h63zM166 9q44 26 78 59l-76-5q6-26-2-54z',
  arrows: 'M20 56v60M13 64l7-8l7 8M13 108l7 8l7-8M282 42v80M275 50l7-8l7 8M275 114l7 8l7-8',
};

export function BoatMotionDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawing name="boatMotion">
      <Path d={PATHS.water} fill={colors.tint} stroke="none" />
      <Path d={PATHS.keelAndRudder} fill={colors.card} />
      <Path d={PATHS.rig} stroke={colors.outline} />
      <Path d={PATHS.cabin} />
      <Path d={PATHS.hull} fill={colors.card} />
      <Path d={PATHS.arrows} stroke={colors.error} strokeWidth={2.5} />
      <PointMarker x={144} y={93} />
    </Drawing>
  );
}
