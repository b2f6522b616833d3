import type { Trip } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { renameTrip } from '../../../data/trip-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';
import { TripNameDialog } from '../trip-name-dialog';

export function RenameTripDialog({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const { mutate, isPending, isError } = useDatabaseMutation(
    ['logbook'],
    (database, name: string) =>
      renameTrip(database, { id: trip.id, name, updatedAt: new Date(getNowMs()).toISOString() }),
  );
  return (
    <TripNameDialog
      title={t('logbook.trip.rename')}
      confirmLabel={t('common.save')}
      initialName={trip.name}
      isSaving={isPending}
      hasSaveFailed={isError}
      onSubmit={(name) => mutate(name, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
