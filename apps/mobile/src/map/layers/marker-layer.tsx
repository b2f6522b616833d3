import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormatter } from '../../i18n/formatter';
import { TOUCH_SIZE } from '../../ui/theme';
import { getScreenOffset } from '../camera/camera';
import type { MapMarker } from '../overlays';
import { type LayerProps, layerStyles } from './layer';
import { type PlacedMarker, placeMarkers } from './marker-placement';
import { MarkerSymbol } from './marker-symbol';

// A marker is not a Pressable: the map's tap gesture finds it, so that a pan can start on it.
function Marker({ camera, marker, x, y }: PlacedMarker & Pick<LayerProps, 'camera'>): ReactNode {
  const { t } = useTranslation();
  const { formatPosition } = useFormatter();
  const { position, label, name, isSelected, onPress } = marker;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(camera.get(), { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={name ?? t('map.pin', { position: formatPosition(position) })}
      accessibilityActions={onPress && [{ name: 'activate' }]}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      style={[styles.marker, layerStyles.moving, animatedStyle]}
    >
      <MarkerSymbol label={label} isSelected={isSelected} />
    </Animated.View>
  );
}

export function MarkerLayer({
  camera,
  range,
  markers,
}: LayerProps & { markers: MapMarker[] }): ReactNode {
  return (
    <View style={[layerStyles.layer, styles.layer]}>
      {placeMarkers(markers, range).map((placed) => (
        <Marker key={`${placed.marker.id}/${placed.x}`} camera={camera} {...placed} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  marker: {
    position: 'absolute',
    width: TOUCH_SIZE.min,
    height: TOUCH_SIZE.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
