import { LABEL_FONT_SIZE_PT, PLACE_KINDS, type PlaceKind, type Point } from '@seasick/core/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { MapDatabase } from '../../services/map-database';
import { Text } from '../../ui/text';
import { FONT_FAMILIES, useTheme } from '../../ui/theme';
import { getScreenOffset } from '../camera/camera';
import { getRangeBounds, listWorldCopies } from '../camera/tile-range';
import { findLabeledPlaces } from '../data/gazetteer';
import { type LayerProps, layerStyles, WORLD_CENTER } from './layer';

const DOT_SIZE_PT = 6;
/** Keeps a name legible over a busy coast. */
const BACKING_ALPHA_HEX = 'A6';
const LINE_HEIGHT_PT = 17;

interface LabelProps extends Point {
  name: string;
  kind: PlaceKind;
  zoom: DerivedValue<number>;
}

const Label = memo(function Label({ x, y, name, kind, zoom }: LabelProps): ReactNode {
  const { colors } = useTheme();
  const isWater = kind === PLACE_KINDS.water;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset({ ...WORLD_CENTER, zoom: zoom.get() }, { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View style={[styles.label, animatedStyle]}>
      {/* The generator has spaced the labels for this font size. */}
      <Text
        allowFontScaling={false}
        color={isWater ? 'action' : 'text'}
        isBold={kind === PLACE_KINDS.capital}
        style={[
          styles.name,
          isWater
            ? styles.waterName
            : { backgroundColor: `${colors.background}${BACKING_ALPHA_HEX}` },
        ]}
      >
        {name}
      </Text>
      {!isWater && (
        <View
          style={[styles.dot, { backgroundColor: colors.text, borderColor: colors.chartWater }]}
        />
      )}
    </Animated.View>
  );
});

/** Labels keep their size. A pan moves only the layer; each label moves only when the zoom does. */
export function LabelLayer({
  camera,
  range,
  database,
}: LayerProps & { database: MapDatabase }): ReactNode {
  const { data } = useQuery({
    queryKey: ['mapLabels', range],
    queryFn: () => findLabeledPlaces(database, getRangeBounds(range), range.labelLevel),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const places = useDeferredValue(data);
  const zoom = useDerivedValue(() => camera.get().zoom);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(camera.get(), WORLD_CENTER);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[layerStyles.layer, layerStyles.moving, animatedStyle]}>
      {places?.flatMap((place) =>
        listWorldCopies(place, range).map(({ x, y }) => (
          <Label
            key={`${place.id}/${x}`}
            x={x}
            y={y}
            name={place.name}
            kind={place.kind}
            zoom={zoom}
          />
        )),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The dot is at the center of this box, and the name is above it.
  label: { position: 'absolute', height: 2 * LINE_HEIGHT_PT + DOT_SIZE_PT, alignItems: 'center' },
  name: {
    fontFamily: FONT_FAMILIES.ltr,
    fontSize: LABEL_FONT_SIZE_PT,
    lineHeight: LINE_HEIGHT_PT,
    writingDirection: 'ltr',
    paddingHorizontal: 2,
    borderRadius: 4,
  },
  waterName: { letterSpacing: 1 },
  dot: { width: DOT_SIZE_PT, height: DOT_SIZE_PT, borderRadius: DOT_SIZE_PT / 2, borderWidth: 1 },
});
