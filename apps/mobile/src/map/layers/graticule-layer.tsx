import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../ui/text';
import { SPACE, useTheme } from '../../ui/theme';
import { getWorldSizePt } from '../camera/camera';
import { type GridLine, listGridLines } from './graticule';
import { type LayerProps, layerStyles } from './layer';

/** A line runs along the middle of a strip, which has room for its label on one side. */
const LABEL_WIDTH_PT = 72;
const LABEL_HEIGHT_PT = 20;

const GridLineView = memo(function GridLineView({
  camera,
  axis,
  worldCoordinate,
  label,
}: GridLine & Pick<LayerProps, 'camera'>): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = (worldCoordinate - camera.get()[axis]) * getWorldSizePt(camera.get().zoom);
    return { transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }] };
  });
  const axisStyles = axis === 'x' ? meridianStyles : parallelStyles;
  return (
    <Animated.View style={[styles.strip, axisStyles.strip, layerStyles.moving, animatedStyle]}>
      <View style={[styles.line, { backgroundColor: colors.outline }]} />
      <Text
        variant="small"
        color="secondary"
        allowFontScaling={false}
        style={[styles.label, axisStyles.label]}
      >
        {label}
      </Text>
    </Animated.View>
  );
});

export function GraticuleLayer({ camera, range }: LayerProps): ReactNode {
  return (
    <View style={layerStyles.layer}>
      {listGridLines(range).map((line) => (
        <GridLineView key={`${line.axis}${line.worldCoordinate}`} camera={camera} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', justifyContent: 'flex-end' },
  line: { flexBasis: 1, opacity: 0.25 },
  label: { paddingHorizontal: SPACE.xs, writingDirection: 'ltr' },
});

const meridianStyles = StyleSheet.create({
  strip: { flexDirection: 'row', width: 2 * LABEL_WIDTH_PT + 1, height: '100%' },
  label: { width: LABEL_WIDTH_PT },
});

const parallelStyles = StyleSheet.create({
  strip: { width: '100%', height: 2 * LABEL_HEIGHT_PT + 1 },
  label: { height: LABEL_HEIGHT_PT, alignSelf: 'flex-start' },
});
