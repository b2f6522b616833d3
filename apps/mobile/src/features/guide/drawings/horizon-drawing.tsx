import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { Drawing } from './drawing';

const PATHS = {
  frames: 'M1 1h142v128H1zM157 1h142v128H157z',
  cabinWalls: 'M34 24h76v72H34zM1 1l33 23M143 1l-33 23M1 129l33-33M143 129l-33-33',
  portholes: 'M9 34l16 6v14l-16-2zM135 34l-16 6v14l16-2z',
  table: 'M52 80h40l10 22H42zM50 102v18M94 102v18',
  mug: 'M65 72h13v18H65zM78 76q8 0 8 5t-8 5',
  sea: 'M157 72l142-34v91H157z',
  horizon: 'M157 72l142-34',
  foredeck: 'M182 129q14-36 46-54q32 18 46 54zM219 106h18l3 13h-24z',
  forestayAndPulpit: 'M228 75V1M203 95V78q25-22 50 0v17',
};

export function HorizonDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawing name="horizon">
      <Path d={PATHS.cabinWalls} stroke={colors.outline} />
      <Path d={PATHS.portholes} stroke={colors.outline} />
      <Path d={PATHS.table} fill={colors.card} />
      <Path d={PATHS.mug} fill={colors.card} />
      <Path d={PATHS.sea} fill={colors.tint} stroke="none" />
      <Path d={PATHS.horizon} stroke={colors.action} strokeWidth={3} strokeLinecap="butt" />
      <Path d={PATHS.foredeck} fill={colors.card} />
      <Path d={PATHS.forestayAndPulpit} />
      <Path d={PATHS.frames} stroke={colors.outline} />
    </Drawing>
  );
}
