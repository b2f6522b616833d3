/** A period of constant motion, in hours after departure. */
export interface Exposure {
  startH: number;
  endH: number;
  sickeningRmsMs2: number;
}

/** `rare` is under 1 in 100 and `most` is over half. */
export type SickShare = { kind: 'rare' | 'most' } | { kind: 'oneIn'; groupSize: number };

/** The dose rule is validated up to this duration and percentage. */
export const MAX_DOSE_DURATION_H = 6;
const MAX_SICK_PERCENT = 70;

/**
 * ISO 2631-1: the percentage of unadapted adults who may vomit is MSDV/3, with MSDV = √∫a²dt.
 * A longer trip is judged by its worst `MAX_DOSE_DURATION_H` hours.
 */
export function estimateSickPercent(exposures: Exposure[]): number {
  // The integrand is piecewise constant, so the worst window starts or ends on a boundary.
  const windowStartsH = exposures.flatMap(({ startH, endH }) => [
    startH,
    endH - MAX_DOSE_DURATION_H,
  ]);
  const worstDose = Math.max(0, ...windowStartsH.map((startH) => getWindowDose(exposures, startH)));
  return Math.min(worstDose / 3, MAX_SICK_PERCENT);
}

export function estimateSickShare(exposures: Exposure[]): SickShare {
  const percent = estimateSickPercent(exposures);
  if (percent < 1) return { kind: 'rare' };
  if (percent > 50) return { kind: 'most' };
  return { kind: 'oneIn', groupSize: Math.round(100 / percent) };
}

function getWindowDose(exposures: Exposure[], windowStartH: number): number {
  const windowEndH = windowStartH + MAX_DOSE_DURATION_H;
  let integral = 0;
  for (const { startH, endH, sickeningRmsMs2 } of exposures) {
    const overlapH = Math.max(0, Math.min(endH, windowEndH) - Math.max(startH, windowStartH));
    integral += sickeningRmsMs2 ** 2 * overlapH * 3600;
  }
  return Math.sqrt(integral);
}
