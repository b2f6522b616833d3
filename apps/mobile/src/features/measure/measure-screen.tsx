import { useSelector } from '@xstate/react';
import type { ReactNode } from 'react';

import { FeelingScreen } from './result/feeling-screen';
import { MeasurementScreen } from './result/measurement-screen';
import { RunScreen } from './run/run-screen';
import { useRunActor } from './run/use-run-actor';
import { StartScreen } from './start/start-screen';

export function MeasureScreen(): ReactNode {
  const actor = useRunActor();
  const isRunning = useSelector(actor, (run) => run.matches('running'));
  const isAskingFeeling = useSelector(actor, (run) => run.matches('askFeeling'));
  const measurement = useSelector(actor, (run) => run.context.measurement);

  if (isRunning) return <RunScreen actor={actor} />;
  if (isAskingFeeling) return <FeelingScreen actor={actor} />;
  if (measurement) return <MeasurementScreen actor={actor} measurement={measurement} />;
  return <StartScreen actor={actor} />;
}
