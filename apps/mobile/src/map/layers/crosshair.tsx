import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { layerStyles } from './layer';

const ARMS = 'M16 3v8M16 21v8M3 16h8M21 16h8';

export function Crosshair(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={layerStyles.layer}>
      <Svg width={32} height={32}>
        <Path d={ARMS} stroke={colors.onAction} strokeWidth={5} strokeLinecap="round" />
        <Path d={ARMS} stroke={colors.action} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
