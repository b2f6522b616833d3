import { TILE_SIZE_PT, type TileAddress } from '@seasick/core/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getScreenOffset } from '../camera/camera';
import { PATH_UNITS_PER_PT } from '../data/land-tiles';
import { type LayerProps, layerStyles, WORLD_CENTER } from './layer';

/** Tiles overlap, or antialiasing would show a hairline between them at fractional zooms. */
const OVERLAP_PT = 1;
const FRAME_SIZE_PT = TILE_SIZE_PT + 2 * OVERLAP_PT;
const VIEW_BOX = [-OVERLAP_PT, -OVERLAP_PT, FRAME_SIZE_PT, FRAME_SIZE_PT]
  .map((lengthPt) => lengthPt * PATH_UNITS_PER_PT)
  .join(' ');

interface TileGridProps extends Pick<LayerProps, 'camera'> {
  level: number;
  children: ReactNode;
}

/** Moves and scales all the tiles of one level with a single transform. */
export function TileGrid({ camera, level, children }: TileGridProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(camera.get(), WORLD_CENTER);
    const scale = 2 ** (camera.get().zoom - level);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[layerStyles.layer, layerStyles.moving, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface TileFrameProps {
  address: TileAddress;
  backgroundColor?: string;
  /** SVG elements, in path units. */
  children: ReactNode;
}

/** Android draws each Svg into a bitmap of its layout size, so each tile has its own, if any. */
export function TileFrame({ address, backgroundColor, children }: TileFrameProps): ReactNode {
  const centerIndex = (2 ** address.level - 1) / 2;
  const size = { width: FRAME_SIZE_PT, height: FRAME_SIZE_PT };
  const transform = [
    { translateX: (address.column - centerIndex) * TILE_SIZE_PT },
    { translateY: (address.row - centerIndex) * TILE_SIZE_PT },
  ];
  return (
    <View style={[layerStyles.item, size, { backgroundColor, transform }]}>
      {children && (
        <Svg {...size} viewBox={VIEW_BOX}>
          {children}
        </Svg>
      )}
    </View>
  );
}
