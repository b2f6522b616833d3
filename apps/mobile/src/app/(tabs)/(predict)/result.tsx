import type { ReactNode } from 'react';

import { ResultScreen } from '../../../features/predict/result/result-screen';

export default function ResultRoute(): ReactNode {
  return <ResultScreen Insights={() => null} />;
}
