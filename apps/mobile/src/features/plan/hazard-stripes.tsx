import type { ReactNode } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** Defines the fill `url(#id)`, which marks a hazard without relying on colour. */
export function HazardStripes({ id }: { id: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Defs>
      <Pattern id={id} patternUnits="userSpaceOnUse" width={6} height={6}>
        <Rect width={6} height={6} fill={colors.card} />
        <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colors.error} strokeWidth={1.6} />
      </Pattern>
    </Defs>
  );
}
