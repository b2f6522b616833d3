import type { Position } from '@seasick/core';
import { type Point, projectPosition, unprojectPoint } from '@seasick/core/geo';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useCallback, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapCamera } from '../data/map-camera-repository';
import { IconButton } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { SPACE } from '../ui/theme';
import { type Camera, getWorldPoint, type Size } from './camera/camera';
import { GestureSurface } from './camera/gesture-surface';
import { useCameraController } from './camera/use-camera-controller';
import { ScaleBar } from './controls/scale-bar';
import { MapLayers } from './layers/map-layers';
import { findTappedMarker } from './layers/marker-placement';
import type { MapOverlays } from './overlays';

const CENTER_OFFSET = { x: 0, y: 0 };

export interface MapHandle {
  getCenter: () => Position;
  /** Jumps without animation, which is kinder to someone who is seasick. */
  setCamera: (camera: MapCamera) => void;
}

export interface MapInteractionProps {
  ref?: Ref<MapHandle>;
  /** A tap anywhere but on a pressable marker. The longitude is within ±180. */
  onPress?: (position: Position) => void;
  /** Receives the camera at which each movement comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
  hasCrosshair?: boolean;
  /** Buttons along the bottom edge. */
  actions?: ReactNode;
}

interface InteractiveMapProps extends MapInteractionProps, MapOverlays {
  initialCamera: Camera;
  size: Size;
}

export function InteractiveMap({
  ref,
  initialCamera,
  size,
  markers,
  lines,
  onPress,
  onCameraChange,
  hasCrosshair,
  actions,
}: InteractiveMapProps): ReactNode {
  const { t } = useTranslation();
  const handleMoveEnd = useCallback(
    (camera: Camera) => onCameraChange?.({ ...unprojectPoint(camera), zoom: camera.zoom }),
    [onCameraChange],
  );
  const controller = useCameraController(initialCamera, size, handleMoveEnd);
  const { camera, jumpTo, stepZoom } = controller;

  useImperativeHandle(ref, () => ({
    getCenter: () => unprojectPoint(camera.get()),
    setCamera: (target) => jumpTo({ ...projectPosition(target), zoom: target.zoom }),
  }));

  function handleTap(offset: Point): void {
    const marker = findTappedMarker(markers ?? [], camera.get(), offset);
    if (marker) marker.onPress?.();
    else onPress?.(unprojectPoint(getWorldPoint(camera.get(), offset)));
  }

  return (
    <>
      <GestureSurface controller={controller} size={size} onTap={handleTap}>
        <MapLayers
          camera={camera}
          size={size}
          markers={markers}
          lines={lines}
          hasCrosshair={hasCrosshair}
        />
      </GestureSurface>
      <Row gap="s" style={styles.controls}>
        <Column gap="s" fills style={styles.actions}>
          <ScaleBar camera={camera} />
          {actions}
        </Column>
        <Column gap="s">
          <IconButton
            label={t('map.zoomIn')}
            icon={Plus}
            onPress={() => stepZoom(1, CENTER_OFFSET)}
          />
          <IconButton
            label={t('map.zoomOut')}
            icon={Minus}
            onPress={() => stepZoom(-1, CENTER_OFFSET)}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: SPACE.s,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { maxWidth: 400, pointerEvents: 'box-none' },
});
