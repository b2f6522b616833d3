import type { Measurement } from '@seasick/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { insertMeasurement } from '../../../data/measurement-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { ButtonRow, Column, Row } from '../../../ui/layout';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { RunActor } from '../run/run-machine';
import { AddToTripButton } from './add-to-trip-button';

interface ActionsProps {
  actor: RunActor;
  measurement: Measurement;
}

export function UnsavedActions({ actor, measurement }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const insertion = useDatabaseMutation(['measurements'], insertMeasurement);
  return (
    <>
      {insertion.isError && <SaveFailedBanner />}
      <ButtonRow>
        <Button
          label={t('measure.discard')}
          isDisabled={insertion.isPending}
          onPress={() => actor.send({ type: 'dismiss' })}
        />
        <Button
          variant="primary"
          label={t('measure.result.save')}
          isBusy={insertion.isPending}
          onPress={() => insertion.mutate(measurement)}
        />
      </ButtonRow>
    </>
  );
}

export function SavedActions({ actor, measurement }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('measure.result.saved'));
  return (
    <>
      <Row gap="s">
        <Icon glyph={CircleCheck} color="action" size={20} />
        <Column fills>
          <Text variant="caption" isBold>
            {t('measure.result.saved')}
          </Text>
        </Column>
      </Row>
      {/* A second tap on Save lands on the end of this row, where it must not start a new run. */}
      <ButtonRow>
        <Button label={t('measure.startAgain')} onPress={() => actor.send({ type: 'start' })} />
        <AddToTripButton measurementId={measurement.id} />
      </ButtonRow>
    </>
  );
}
