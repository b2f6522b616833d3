import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteMeasurement } from '../../../data/measurement-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { Banner } from '../../../ui/banner';
import { Dialog } from '../../../ui/dialog';

interface DeleteMeasurementDialogProps {
  measurementId: string;
  onClose: () => void;
}

export function DeleteMeasurementDialog({
  measurementId,
  onClose,
}: DeleteMeasurementDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDatabaseMutation(['measurements', 'logbook'], deleteMeasurement);
  return (
    <Dialog
      title={t('measure.history.deleteTitle')}
      message={t('measure.history.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(measurementId, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {deletion.isError && <Banner tone="error" message={t('measure.history.deleteFailed')} />}
    </Dialog>
  );
}
