import { useDeferredValue, useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, Size } from './camera';
import { getTileRange, type TileRange } from './tile-range';

/** The tiles in view, or null before the first frame. React renders only when they change. */
export function useTileRange(camera: SharedValue<Camera>, size: Size): TileRange | null {
  const [range, setRange] = useState<TileRange | null>(null);
  useAnimatedReaction(
    () => getTileRange(camera.get(), size),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setRange, current);
    },
  );
  // A fast pinch passes through several levels; deferring lets React skip the superseded ones.
  return useDeferredValue(range);
}
