import type { ReactNode } from 'react';

import { PredictScreen } from '../../../features/predict/form/predict-screen';

export default function PredictRoute(): ReactNode {
  return <PredictScreen PlanLinks={() => null} />;
}
