import type { Backup } from '@seasick/core/backup';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseMutation } from '../../services/database-hooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { pickBackup } from './backup-actions';
import type { OutcomeProps } from './outcome-banner';
import { RestoreDialog } from './restore-dialog';

export function RestoreButton({ onOutcome }: OutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { fileService } = useServices();
  const [backup, setBackup] = useState<Backup | null>(null);
  const { mutate, isPending } = useDatabaseMutation([], () => pickBackup(fileService));

  function openPicker(): void {
    onOutcome(null);
    mutate(undefined, {
      onSuccess(result) {
        if (result === null) return;
        if ('error' in result) onOutcome(result.error);
        else setBackup(result.backup);
      },
      onError: () => onOutcome({ kind: 'unreadable' }),
    });
  }

  function finishRestore(): void {
    setBackup(null);
    onOutcome({ kind: 'restored' });
  }

  return (
    <>
      <Button
        label={t('backup.restore.button')}
        icon={ArchiveRestore}
        isBusy={isPending}
        onPress={openPicker}
      />
      {backup && (
        <RestoreDialog
          backup={backup}
          onRestored={finishRestore}
          onCancel={() => setBackup(null)}
        />
      )}
    </>
  );
}
