import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { MapDatabase } from '../../services/map-database';
import { useTheme } from '../../ui/theme';
import { PATH_UNITS_PER_PT } from '../data/land-tiles';
import type { LayerProps } from './layer';
import { TileFrame, TileGrid } from './tile-grid';
import { type LandTile, useLandTiles } from './use-land-tiles';

/** Strokes widen with the level. The shore band stays within `TILE_BUFFER_PT` on each side. */
function getStrokeWidthsPt(level: number): { shore: number; coast: number } {
  return { shore: 2 + level, coast: 0.8 + 0.08 * level };
}

const LandTileView = memo(function LandTileView({ tile }: { tile: LandTile }): ReactNode {
  const { colors } = useTheme();
  const { shore, coast } = getStrokeWidthsPt(tile.address.level);
  return (
    <TileFrame address={tile.address} backgroundColor={colors.chartWater}>
      {tile.path !== '' && (
        <>
          <Path
            d={tile.path}
            fill="none"
            stroke={colors.chartShore}
            strokeWidth={shore * PATH_UNITS_PER_PT}
            strokeLinejoin="round"
          />
          <Path
            d={tile.path}
            fill="none"
            stroke={colors.chartCoast}
            strokeWidth={coast * PATH_UNITS_PER_PT}
            strokeLinejoin="bevel"
          />
          {/* The fill covers the strokes where land is cut along longitude 180. */}
          <Path d={tile.path} fill={colors.chartLand} />
        </>
      )}
    </TileFrame>
  );
});

export function LandLayer({
  camera,
  range,
  database,
}: LayerProps & { database: MapDatabase }): ReactNode {
  const tiles = useLandTiles(database, range);
  const levels = [...new Set(tiles.map(({ address }) => address.level))];
  // The current level is drawn last, over its fallbacks.
  levels.sort((a, b) => Math.abs(b - range.level) - Math.abs(a - range.level));

  return levels.map((level) => (
    <TileGrid key={level} camera={camera} level={level}>
      {tiles
        .filter(({ address }) => address.level === level)
        .map((tile) => (
          <LandTileView key={tile.key} tile={tile} />
        ))}
    </TileGrid>
  ));
}
