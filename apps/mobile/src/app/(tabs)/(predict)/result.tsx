import type { ReactNode } from 'react';

import { TripInsights } from '../../../features/plan/insights/trip-insights';
import { ResultScreen } from '../../../features/predict/result/result-screen';

export default function ResultRoute(): ReactNode {
  return <ResultScreen Insights={TripInsights} />;
}
