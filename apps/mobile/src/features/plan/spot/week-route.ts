import { parseDecimal, type Spot } from '@seasick/core';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { useRouteParams } from '../../../services/navigation';

export function openWeek({ lat, lon, placeName, country }: Spot): void {
  router.navigate({
    pathname: '/week',
    params: {
      lat: lat.toFixed(6),
      lon: lon.toFixed(6),
      placeName: placeName ?? '',
      country: country ?? '',
    },
  });
}

/** Null when the link holds no valid position. */
export function useWeekSpot(): Spot | null {
  const params = useRouteParams<Partial<Record<keyof Spot, string>>>();
  const lat = parseDecimal(String(params.lat));
  const lon = parseDecimal(String(params.lon));
  const placeName = params.placeName || null;
  const country = params.country || null;
  return useMemo(() => {
    const isValid = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    return isValid ? { lat, lon, placeName, country } : null;
  }, [lat, lon, placeName, country]);
}
