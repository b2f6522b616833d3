import type { Prediction } from '@seasick/core';

import type { predictions } from './tables/predictions';

export function toPredictionRow({ spot, ...values }: Prediction): typeof predictions.$inferInsert {
  return { ...values, ...spot };
}

export function fromPredictionRow(row: typeof predictions.$inferSelect): Prediction {
  const { lat, lon, placeName, country, ...values } = row;
  return {
    ...values,
    spot: lat === null || lon === null ? null : { lat, lon, placeName, country },
  };
}
