import type { Position, Spot } from '@seasick/core';
import { PLACE_KINDS } from '@seasick/core/geo';
import { type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { LoadingState } from '../ui/query-state';
import { SPACE } from '../ui/theme';
import { HARBOR_ZOOM } from './camera/fit-camera';
import { PickerButtons } from './controls/picker-buttons';
import type { GazetteerPlace } from './data/gazetteer';
import type { MapHandle } from './interactive-map';
import { LocationFailureBanner } from './location-failure-banner';
import { MapView } from './map-view';
import type { MapOverlays } from './overlays';
import { MapSearch } from './search/map-search';
import { useCurrentPosition } from './use-current-position';
import { useSavedCamera } from './use-saved-camera';
import { useSpotPicker } from './use-spot-picker';

interface PositionPickerProps extends MapOverlays {
  onPick: (spot: Spot) => void;
  /** Opens on these positions. Without any, it opens where it was last left. */
  fitTo?: Position[];
  /** Turn off for waypoints, which would crowd out the spots that the user returns to. */
  savesRecentSpots?: boolean;
}

/** A sea is shown whole, and a town with its approaches. */
function getPlaceZoom({ kind, labelLevel }: GazetteerPlace): number {
  const labelZoom = labelLevel ?? HARBOR_ZOOM;
  return kind === PLACE_KINDS.water
    ? Math.min(labelZoom, HARBOR_ZOOM)
    : Math.max(labelZoom, HARBOR_ZOOM);
}

/** Fills its parent, and uses no network. */
export function PositionPicker({
  onPick,
  savesRecentSpots = true,
  ...mapProps
}: PositionPickerProps): ReactNode {
  const map = useRef<MapHandle>(null);
  const savedCamera = useSavedCamera();
  const gps = useCurrentPosition();
  const pickSpot = useSpotPicker(onPick, savesRecentSpots);

  function pickPosition(position: Position): void {
    // A late GPS fix must not replace this choice.
    gps.cancelRequest();
    Keyboard.dismiss();
    void pickSpot(position);
  }

  function showAndPickPosition({ lat, lon }: Position): void {
    map.current?.setCamera({ lat, lon, zoom: HARBOR_ZOOM });
    pickPosition({ lat, lon });
  }

  function showPlace(place: GazetteerPlace): void {
    gps.cancelRequest();
    map.current?.setCamera({ lat: place.lat, lon: place.lon, zoom: getPlaceZoom(place) });
  }

  function pickCenter(): void {
    if (map.current) pickPosition(map.current.getCenter());
  }

  if (savedCamera.isPending) return <LoadingState />;
  return (
    <MapSearch onSelectPlace={showPlace} onSelectPosition={showAndPickPosition}>
      <MapView
        ref={map}
        initialCamera={savedCamera.initialCamera}
        onCameraChange={savedCamera.saveCamera}
        onPress={pickPosition}
        hasCrosshair
        actions={
          <PickerButtons
            isLocating={gps.isPending}
            onLocate={() => gps.requestPosition(showAndPickPosition)}
            onPickCenter={pickCenter}
          />
        }
        {...mapProps}
      />
      {gps.failure && (
        <ScrollView style={styles.banner} contentContainerStyle={styles.bannerContent}>
          <LocationFailureBanner failure={gps.failure} onDismiss={gps.cancelRequest} />
        </ScrollView>
      )}
    </MapSearch>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', width: '100%', maxHeight: '100%' },
  bannerContent: { padding: SPACE.s },
});
