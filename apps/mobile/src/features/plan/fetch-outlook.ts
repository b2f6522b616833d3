import type { Position } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';

import { ForecastError, type OutlookSource } from '../../services/forecasts';

/** An outlook whose wave call failed is a failure: it must not replace a saved one that has waves. */
export async function fetchOutlook(
  source: OutlookSource,
  { lat, lon }: Position,
): Promise<Outlook> {
  const outlook = await source.getOutlook(lat, lon);
  if (outlook.unavailable.includes('marine')) throw new ForecastError('unavailable');
  return outlook;
}
