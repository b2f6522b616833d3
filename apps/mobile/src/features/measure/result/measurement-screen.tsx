import type { Measurement } from '@seasick/core';
import { useSelector } from '@xstate/react';
import Activity from 'lucide-react-native/icons/activity';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasurements } from '../../../services/use-measurements';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ScreenWithHistory } from '../history/screen-with-history';
import type { RunActor } from '../run/run-machine';
import { SavedActions, UnsavedActions } from './measurement-actions';
import { MotionFigures } from './motion-figures';
import { MotionPlot } from './motion-plot';
import { SummaryCard } from './summary-card';

interface MeasurementScreenProps {
  actor: RunActor;
  measurement: Measurement;
}

export function MeasurementScreen({ actor, measurement }: MeasurementScreenProps): ReactNode {
  const { t } = useTranslation();
  const samples = useSelector(actor, (run) => run.context.samples);
  const wasSaved = useSelector(actor, (run) => run.matches({ done: 'saved' }));
  const isStored = useMeasurements().data?.some(({ id }) => id === measurement.id);

  // The machine follows the database, where the history or "Delete all data" can remove the run.
  useEffect(() => {
    if (isStored) actor.send({ type: 'saved' });
    else if (wasSaved) actor.send({ type: 'dismiss' });
  }, [actor, isStored, wasSaved]);

  const Actions = wasSaved ? SavedActions : UnsavedActions;
  return (
    <ScreenWithHistory footer={<Actions actor={actor} measurement={measurement} />}>
      <SummaryCard measurement={measurement}>
        {!wasSaved && (
          <Button
            variant="plain"
            isCompact
            label={t('measure.result.changeFeeling')}
            onPress={() => actor.send({ type: 'changeFeeling' })}
          />
        )}
      </SummaryCard>
      <Card title={t('measure.result.motion')} icon={Activity}>
        <MotionPlot samples={samples} peakG={measurement.peakG} />
        <MotionFigures measurement={measurement} />
      </Card>
    </ScreenWithHistory>
  );
}
