import { createTrip } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { insertTrip } from '../../../data/trip-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';
import { TripNameDialog } from '../trip-name-dialog';

interface NewTripDialogProps {
  onCreated: (tripId: string) => void;
  onClose: () => void;
}

export function NewTripDialog({ onCreated, onClose }: NewTripDialogProps): ReactNode {
  const { t } = useTranslation();
  const { createId, getNowMs } = useServices();
  const { mutate, isPending, isError } = useDatabaseMutation(['logbook'], insertTrip);

  function saveTrip(name: string): void {
    mutate(createTrip(name, createId(), getNowMs()), {
      onSuccess(_, trip) {
        onClose();
        onCreated(trip.id);
      },
    });
  }

  return (
    <TripNameDialog
      title={t('logbook.trips.new')}
      confirmLabel={t('logbook.trips.create')}
      isSaving={isPending}
      hasSaveFailed={isError}
      onSubmit={saveTrip}
      onCancel={onClose}
    />
  );
}
