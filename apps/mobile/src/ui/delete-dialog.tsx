import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../data/database';
import { type DataScope, useDatabaseMutation } from '../services/database-hooks';
import { Banner } from './banner';
import { Dialog } from './dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  deleteRecord: (database: Database) => Promise<void>;
  /** The cached reads that `deleteRecord` affects. */
  scopes: DataScope[];
  onDeleted?: () => void;
  onCancel: () => void;
}

export function DeleteDialog({
  deleteRecord,
  scopes,
  onDeleted,
  ...dialogProps
}: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isError } = useDatabaseMutation(scopes, deleteRecord);
  return (
    <Dialog
      {...dialogProps}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
    >
      {isError && <Banner tone="error" message={t('common.deleteFailed')} />}
    </Dialog>
  );
}
