import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { MapMarker } from '../overlays';

const PIN_HEIGHT_PT = 40;

export function MarkerSymbol({
  label,
  isSelected,
}: Pick<MapMarker, 'label' | 'isSelected'>): ReactNode {
  const { colors } = useTheme();
  const filled = { backgroundColor: colors.action, borderColor: colors.onAction };
  const outlined = { backgroundColor: colors.card, borderColor: colors.action };

  if (label !== undefined) {
    return (
      <View style={[styles.badge, isSelected ? [styles.selectedBadge, filled] : outlined]}>
        <Text
          variant="caption"
          color={isSelected ? 'onAction' : 'text'}
          isBold
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    );
  }
  if (!isSelected) return <View style={[styles.dot, filled]} />;
  return (
    <View style={styles.pin}>
      <Svg width={30} height={PIN_HEIGHT_PT}>
        <Path
          d="M15 39C11 30 2 24 2 14.5a13 13 0 0 1 26 0C28 24 19 30 15 39Z"
          fill={colors.action}
          stroke={colors.onAction}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={15} cy={14.5} r={5} fill={colors.onAction} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    height: 28,
    borderRadius: 18,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedBadge: { minWidth: 36, height: 36 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  // The tip, not the middle, marks the position.
  pin: { transform: [{ translateY: -PIN_HEIGHT_PT / 2 }] },
});
