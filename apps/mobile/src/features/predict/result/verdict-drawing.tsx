import type { Verdict } from '@seasick/core';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { type ColorName, useTheme } from '../../../ui/theme';

type Subject = Verdict | 'hazard';

interface Shape {
  d: string;
  fill?: ColorName;
  transform?: string;
}

const MUG_TILT = 'rotate(8 40 70)';
const GLASS_TILT = 'rotate(24 36 66)';

const DRAWINGS: Record<Subject, Shape[]> = {
  // A cocktail glass, full and level.
  v1: [
    { d: 'M15 16h50L40 46z', fill: 'card' },
    { d: 'M20 22h40L40 46z', fill: 'v1' },
    { d: 'M40 46v24M28 70h24M39 35L54 5M10 76h60' },
    { d: 'M37 30a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0', fill: 'queasy' },
  ],
  // A mug that leans, with its tea still in it.
  v2: [
    { d: 'M54 38h5a9 10 0 0 1 0 20h-5', transform: MUG_TILT },
    { d: 'M16 30h38v32a8 8 0 0 1-8 8H24a8 8 0 0 1-8-8z', fill: 'card', transform: MUG_TILT },
    { d: 'M16 44l38-5v23a8 8 0 0 1-8 8H24a8 8 0 0 1-8-8z', fill: 'v2', transform: MUG_TILT },
    { d: 'M8 74h62', transform: MUG_TILT },
    { d: 'M32 21q-5-4 0-8t0-8M46 22q-5-4 0-8t0-8' },
  ],
  // A tumbler that slides down the table and spills.
  v3: [
    { d: 'M19 22h34l-4 44H23z', fill: 'card', transform: GLASS_TILT },
    { d: 'M20.5 39q10 0 16-7t16.5-9l-4 43H23z', fill: 'v3', transform: GLASS_TILT },
    { d: 'M2 70h56M3 46h10M6 56h9', transform: GLASS_TILT },
    { d: 'M73 43q-7 11 0 11t0-11zM68 61q-5 8 0 8t0-8z', fill: 'v3' },
  ],
  // The bucket, ready for duty.
  v4: [
    { d: 'M16 30C14-4 66-4 64 30' },
    { d: 'M16 30l6 41q18 8 36 0l6-41z', fill: 'v4' },
    { d: 'M16 30a24 7 0 1 0 48 0a24 7 0 1 0-48 0', fill: 'card' },
    { d: 'M19 48q21 9 42 0' },
  ],
  // The bucket as an express train.
  v5: [
    { d: 'M68 26q3-13-9-12q-4-11-15-5q-10-7-15 2q-13-2-10 7q7 0 11 8z', fill: 'queasy' },
    { d: 'M27 26h44l-7 36H34z', fill: 'v5' },
    { d: 'M25 24h48v6H25z', fill: 'card' },
    { d: 'M29 30q20 32 40 0h-5q-15 22-30 0z', fill: 'card' },
    { d: 'M4 34h15M9 44h12M2 54h21M9 9h1M11 21h1' },
    { d: 'M30 66a8 8 0 1 0 16 0a8 8 0 1 0-16 0M52 66a8 8 0 1 0 16 0a8 8 0 1 0-16 0', fill: 'card' },
    { d: 'M8 77h68M38 66h.1M60 66h.1' },
  ],
  // A breaking wave.
  hazard: [
    { d: 'M4 64C18 60 18 16 48 16c12 0 20 7 21 17c-7-6-21-5-21 8c0 13 14 20 28 23z', fill: 'tint' },
    {
      d: 'M25 55c6-10 8-24 20-29M4 74q6-6 12 0t12 0t12 0t12 0t12 0t12 0M66 42h.1M73 40h.1M71 49h.1',
    },
  ],
};

export function VerdictDrawing({ subject }: { subject: Subject }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={84} height={84} viewBox="0 0 80 80">
      <G stroke={colors.text} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[subject].map(({ d, fill, transform }) => (
          <Path key={d} d={d} fill={fill ? colors[fill] : 'none'} transform={transform} />
        ))}
      </G>
    </Svg>
  );
}
