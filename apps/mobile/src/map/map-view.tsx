import type { Position } from '@seasick/core';
import { projectPosition } from '@seasick/core/geo';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { MapCamera } from '../data/map-camera-repository';
import { RADIUS, SPACE, useTheme } from '../ui/theme';
import { LoadingState } from '../ui/query-state';
import { type Camera, constrainCamera, type Size } from './camera/camera';
import { fitCamera } from './camera/fit-camera';
import { MapCredit } from './controls/map-credit';
import { MapFailureBanner } from './controls/map-failure-banner';
import { useMapDatabase } from './data/use-map-database';
import { InteractiveMap, type MapInteractionProps } from './interactive-map';
import type { MapOverlays } from './overlays';
import { StaticMap } from './static-map';

const WORLD_CAMERA: MapCamera = { lat: 35, lon: -15, zoom: 2 };
const STATIC_HEIGHT_PT = 250;

interface MapViewProps extends MapInteractionProps, MapOverlays {
  /** For screen readers; the default is "Map". */
  label?: string;
  /** Opens on these positions, given in track order. A static map also follows later changes. */
  fitTo?: Position[];
  /** Used when there is nothing to fit. */
  initialCamera?: MapCamera;
  /** A card without gestures or buttons, for a scrolling page. Otherwise it fills its parent. */
  isStatic?: boolean;
}

export function MapView({
  label,
  fitTo = [],
  initialCamera = WORLD_CAMERA,
  isStatic,
  markers,
  lines,
  ...interactionProps
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mapDatabase = useMapDatabase();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can be laid out with no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  function getCamera(viewportSize: Size): Camera {
    if (fitTo.length > 0) return fitCamera(fitTo, viewportSize);
    return constrainCamera(
      { ...projectPosition(initialCamera), zoom: initialCamera.zoom },
      viewportSize,
    );
  }

  return (
    <View style={[isStatic ? styles.card : styles.fill, { borderColor: colors.outline }]}>
      <View
        accessible={isStatic && !mapDatabase.isError}
        role="group"
        aria-label={label ?? t('map.title')}
        testID="map"
        onLayout={handleLayout}
        style={[styles.viewport, { backgroundColor: colors.chartWater }]}
      >
        {size && isStatic && (
          <StaticMap camera={getCamera(size)} size={size} markers={markers} lines={lines} />
        )}
        {size && !isStatic && (
          <InteractiveMap
            initialCamera={getCamera(size)}
            size={size}
            markers={markers}
            lines={lines}
            {...interactionProps}
          />
        )}
        <View style={styles.status}>
          {mapDatabase.isPending && <LoadingState />}
          {mapDatabase.isError && <MapFailureBanner onRetry={() => void mapDatabase.refetch()} />}
        </View>
      </View>
      <MapCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, borderTopWidth: 1 },
  card: { height: STATIC_HEIGHT_PT, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
  status: { padding: SPACE.s, pointerEvents: 'box-none' },
});
