import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SPACE } from '../ui/theme';
import type { Camera, Size } from './camera/camera';
import { ScaleBar } from './controls/scale-bar';
import { MapLayers } from './layers/map-layers';
import type { MapOverlays } from './overlays';

interface StaticMapProps extends MapOverlays {
  camera: Camera;
  size: Size;
}

export function StaticMap({
  camera: { x, y, zoom },
  size,
  markers,
  lines,
}: StaticMapProps): ReactNode {
  const camera = useSharedValue({ x, y, zoom });
  useEffect(() => camera.set({ x, y, zoom }), [camera, x, y, zoom]);
  return (
    <>
      <MapLayers camera={camera} size={size} markers={markers} lines={lines} />
      <View style={styles.scale}>
        <ScaleBar camera={camera} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', start: SPACE.m, bottom: SPACE.s },
});
