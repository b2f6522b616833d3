import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { DirectionView } from '../../ui/layout';
import type { Camera, Size } from '../camera/camera';
import { useTileRange } from '../camera/use-tile-range';
import { useMapDatabase } from '../data/use-map-database';
import type { MapOverlays } from '../overlays';
import { Crosshair } from './crosshair';
import { GraticuleLayer } from './graticule-layer';
import { LabelLayer } from './label-layer';
import { LandLayer } from './land-layer';
import { LineLayer } from './line-layer';
import { MarkerLayer } from './marker-layer';

interface MapLayersProps extends MapOverlays {
  camera: SharedValue<Camera>;
  size: Size;
  hasCrosshair?: boolean;
}

export function MapLayers({
  camera,
  size,
  markers,
  lines,
  hasCrosshair,
}: MapLayersProps): ReactNode {
  // The layers mount after `MapView`, which has already tried the load and offers the retry.
  const { data: database } = useMapDatabase({ retryOnMount: false });
  const range = useTileRange(camera, size);
  if (!range) return null;
  return (
    <DirectionView direction="ltr" style={styles.viewport}>
      <View aria-hidden testID="basemap" style={StyleSheet.absoluteFill}>
        {database && <LandLayer camera={camera} range={range} database={database} />}
        <GraticuleLayer camera={camera} range={range} />
        {hasCrosshair && <Crosshair />}
        {database && <LabelLayer camera={camera} range={range} database={database} />}
        {lines && <LineLayer camera={camera} range={range} lines={lines} />}
      </View>
      {markers && <MarkerLayer camera={camera} range={range} markers={markers} />}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
