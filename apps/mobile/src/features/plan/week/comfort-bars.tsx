import type { Rating } from '@seasick/core/planning';
import { type ReactNode, useId } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { HazardStripes } from '../hazard-stripes';
import { type BarKind, BARS_SIZE, createBarShapes, type TimeSpan } from './bar-shapes';

/** Hourly comfort as a strip, with time running the way that the language reads. */
export function ComfortBars({ ratings, span }: { ratings: Rating[]; span: TimeSpan }): ReactNode {
  const { colors, direction } = useTheme();
  const { nightPath, barPaths } = createBarShapes(ratings, span);
  return (
    <Svg
      testID="comfort-bars"
      width="100%"
      height={BARS_SIZE.height}
      viewBox={`0 0 ${BARS_SIZE.width} ${BARS_SIZE.height}`}
      preserveAspectRatio="none"
      style={direction === 'rtl' && { transform: [{ scaleX: -1 }] }}
    >
      <Path d={nightPath} fill={colors.night} />
      {[...barPaths].map(([kind, path]) => (
        <Bar key={kind} kind={kind} path={path} />
      ))}
    </Svg>
  );
}

export function Bar({ kind, path }: { kind: BarKind; path: string }): ReactNode {
  const { colors } = useTheme();
  const stripesId = useId();
  if (kind === 'unknown')
    return <Path d={path} fill="none" stroke={colors.outline} strokeDasharray={[3, 3]} />;
  if (kind !== 'hazard') return <Path d={path} fill={colors[kind]} stroke={colors.secondary} />;
  return (
    <>
      <HazardStripes id={stripesId} />
      <Path d={path} fill={`url(#${stripesId})`} stroke={colors.error} />
    </>
  );
}
