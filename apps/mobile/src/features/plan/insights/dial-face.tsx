import type { Sea } from '@seasick/core';
import type { Course } from '@seasick/core/planning';
import { memo, type ReactNode, useId } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { CardinalLabels, TickRing, WaveArrow } from '../../../ui/marine/compass-marks';
import { useTheme } from '../../../ui/theme';
import { HazardStripes } from '../hazard-stripes';
import { createDialSectors, DIAL_RADII } from './dial-sectors';

export const DIAL_SIZE = 284;
export const DIAL_VIEW_BOX = '-158 -158 316 316';
const DIAL_RIM_RADIUS = 136;

/** Everything on the dial that stays still while it is turned. */
export const DialFace = memo(function DialFace({
  sea,
  courses,
}: {
  sea: Sea;
  courses: Course[];
}): ReactNode {
  const { colors } = useTheme();
  const stripesId = useId();
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={DIAL_VIEW_BOX}>
      <HazardStripes id={stripesId} />
      <Circle
        r={DIAL_RIM_RADIUS}
        fill={colors.background}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <TickRing radius={DIAL_RIM_RADIUS - 3} />
      <CardinalLabels radius={DIAL_RIM_RADIUS + 12} />
      {createDialSectors(sea, courses).map(({ band, path }) => (
        <Path
          key={path}
          testID={`dial-${band}`}
          d={path}
          fill={band === 'hazard' ? `url(#${stripesId})` : colors[band]}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      <Circle r={DIAL_RADII.hub} fill={colors.card} stroke={colors.text} strokeWidth={1.5} />
      <WaveArrow waveFromDeg={sea.waveFromDeg} radius={DIAL_RIM_RADIUS - 11} />
    </Svg>
  );
});
