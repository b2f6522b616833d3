import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera } from '../camera/camera';
import type { TileRange } from '../camera/tile-range';

export interface LayerProps {
  camera: SharedValue<Camera>;
  range: TileRange;
}

/** Layers that move as a whole place their items relative to this world point. */
export const WORLD_CENTER = { x: 0.5, y: 0.5 };

// Items start centered in the viewport and are placed by transform only, which needs no layout pass
// and does not mirror in right-to-left languages.
export const layerStyles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Phones never redraw a view to move it. The browser does, unless it has this hint.
  moving: { willChange: 'transform' },
  item: { position: 'absolute' },
});
