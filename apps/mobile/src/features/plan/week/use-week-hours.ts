import { floorToHour } from '@seasick/core';
import { listWeekHours } from '@seasick/core/planning';
import { useMemo } from 'react';

import { useNowMs } from '../../../services/use-now';

/** The same array until the hour changes, so that ratings derived from it stay memoized. */
export function useWeekHours(): { currentHourMs: number; weekHoursMs: number[] } {
  const currentHourMs = floorToHour(useNowMs());
  return {
    currentHourMs,
    weekHoursMs: useMemo(() => listWeekHours(currentHourMs), [currentHourMs]),
  };
}
