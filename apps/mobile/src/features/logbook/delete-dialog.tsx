import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../data/database';
import { useDatabaseMutation } from '../../services/database-hooks';
import { Banner } from '../../ui/banner';
import { Dialog } from '../../ui/dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  deleteRecord: (database: Database) => Promise<void>;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteDialog({
  deleteRecord,
  onDeleted,
  ...dialogProps
}: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isError } = useDatabaseMutation(['logbook'], deleteRecord);
  return (
    <Dialog
      {...dialogProps}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
    >
      {isError && <Banner tone="error" message={t('logbook.deleteFailed')} />}
    </Dialog>
  );
}
