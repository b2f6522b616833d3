import type { Rating } from '@seasick/core/planning';
import type { ReactNode } from 'react';

import { ScoreBadge } from '../../../ui/marine/score-badge';

export function RatingBadge({ rating }: { rating: Rating }): ReactNode {
  return (
    <ScoreBadge score={rating.worst?.comfort.score ?? null} hasHazard={rating.hazards.length > 0} />
  );
}
