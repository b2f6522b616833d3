import type { TileAddress } from '@seasick/core/geo';
import { memo, type ReactNode, useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { getTileKey, listTiles } from '../camera/tile-range';
import { PATH_UNITS_PER_PT } from '../data/land-tiles';
import type { MapLine } from '../overlays';
import type { LayerProps } from './layer';
import { getLinePaths, type Segment, splitLine } from './line-paths';
import { TileFrame, TileGrid } from './tile-grid';

const FILL_WIDTH = 4.5 * PATH_UNITS_PER_PT;
const OUTLINE_WIDTH = 7 * PATH_UNITS_PER_PT;
const DASHED_WIDTH = 2.5 * PATH_UNITS_PER_PT;
const DASH_PATTERN = [5 * PATH_UNITS_PER_PT, 7 * PATH_UNITS_PER_PT];

const LineTile = memo(function LineTile({
  segments,
  ...address
}: TileAddress & { segments: Segment[] }): ReactNode {
  const { colors } = useTheme();
  const paths = getLinePaths(segments, address);
  if (paths.size === 0) return null;

  const dashedPath = paths.get(null);
  const solidLines = [...paths].flatMap(([color, path]) => (color ? { color, path } : []));
  return (
    <TileFrame address={address}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {dashedPath !== undefined && (
          <Path
            d={dashedPath}
            stroke={colors.text}
            strokeWidth={DASHED_WIDTH}
            strokeDasharray={DASH_PATTERN}
          />
        )}
        {solidLines.map(({ color, path }) => (
          <Path key={color} d={path} stroke={colors.text} strokeWidth={OUTLINE_WIDTH} />
        ))}
        {solidLines.map(({ color, path }) => (
          <Path key={color} d={path} stroke={colors[color]} strokeWidth={FILL_WIDTH} />
        ))}
      </G>
    </TileFrame>
  );
});

export function LineLayer({ camera, range, lines }: LayerProps & { lines: MapLine[] }): ReactNode {
  const segments = useMemo(() => lines.flatMap(splitLine), [lines]);
  return (
    <TileGrid key={range.level} camera={camera} level={range.level}>
      {listTiles(range).map((address) => (
        <LineTile key={getTileKey(address)} segments={segments} {...address} />
      ))}
    </TileGrid>
  );
}
