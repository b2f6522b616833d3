import { METERS_PER_NAUTICAL_MILE } from '@seasick/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFormatter } from '../../i18n/formatter';
import { DirectionView } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE, useTheme } from '../../ui/theme';
import type { Camera } from '../camera/camera';
import { getScale } from './scale';

const MAX_WIDTH_PT = 100;
const SECTION_COLORS = ['text', 'card', 'text', 'card', 'text'] as const;

export function ScaleBar({ camera }: { camera: SharedValue<Camera> }): ReactNode {
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const [distanceNm, setDistanceNm] = useState<number | null>(null);
  useAnimatedReaction(
    () => getScale(camera.get(), MAX_WIDTH_PT).distanceNm,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDistanceNm, current);
    },
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: getScale(camera.get(), MAX_WIDTH_PT).widthPt / MAX_WIDTH_PT }],
  }));

  return (
    <DirectionView direction="ltr" testID="scale-bar" style={styles.scale}>
      <Text
        variant="small"
        isBold
        allowFontScaling={false}
        style={[styles.distance, { backgroundColor: colors.card }]}
      >
        {distanceNm !== null && formatQuantity('distance', distanceNm * METERS_PER_NAUTICAL_MILE)}
      </Text>
      <Animated.View style={[styles.bar, { borderColor: colors.text }, animatedStyle]}>
        {SECTION_COLORS.map((color, index) => (
          <View key={index} style={[styles.section, { backgroundColor: colors[color] }]} />
        ))}
      </Animated.View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  scale: { width: MAX_WIDTH_PT, alignItems: 'flex-start', pointerEvents: 'none' },
  distance: { paddingHorizontal: SPACE.xs },
  bar: {
    flexDirection: 'row',
    width: MAX_WIDTH_PT,
    height: 5,
    borderWidth: 1,
    transformOrigin: 'left',
  },
  section: { flex: 1 },
});
