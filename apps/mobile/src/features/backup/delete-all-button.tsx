import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compactDatabase, deleteAllData } from '../../data/delete-all-data';
import { useDatabaseMutation } from '../../services/database-hooks';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

export function DeleteAllButton({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishDeletion(): void {
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('backup.deleteAll.button')}
        variant="danger"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllDialog onDeleted={finishDeletion} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

interface DeleteAllDialogProps {
  onDeleted: () => void;
  onCancel: () => void;
}

function DeleteAllDialog({ onDeleted, onCancel }: DeleteAllDialogProps): ReactNode {
  const { t } = useTranslation();
  const { fileService, reportError } = useServices();
  const { mutate, isPending, isError } = useDatabaseMutation('all', async (database) => {
    fileService.deleteSharedFiles();
    await deleteAllData(database);
    // The deletion is committed, so a failure here must not be shown as a failed deletion.
    await compactDatabase(database).catch(reportError);
  });

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      message={t('backup.deleteAll.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
      onCancel={onCancel}
    >
      {isError && (
        <Banner
          tone="error"
          message={t('backup.deleteAll.failed')}
          detail={t('common.saveFailed.detail')}
        />
      )}
    </Dialog>
  );
}
