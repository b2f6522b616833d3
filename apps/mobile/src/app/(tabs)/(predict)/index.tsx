import type { ReactNode } from 'react';

import { PlanLinks } from '../../../features/plan/plan-links';
import { PredictScreen } from '../../../features/predict/form/predict-screen';

export default function PredictRoute(): ReactNode {
  return <PredictScreen PlanLinks={PlanLinks} />;
}
