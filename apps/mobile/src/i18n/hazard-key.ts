import type { Hazard, HazardKind } from '@seasick/core';

type HazardKey = `comfort.hazards.${HazardKind | 'gale' | 'veryHeavySea'}`;

/** The catalogue entry of a hazard. The two kinds that have two levels have a text for each. */
export function getHazardKey({ kind, level }: Hazard): HazardKey {
  if (level === 'danger' && kind === 'wind') return 'comfort.hazards.gale';
  if (level === 'danger' && kind === 'heavySea') return 'comfort.hazards.veryHeavySea';
  return `comfort.hazards.${kind}`;
}
