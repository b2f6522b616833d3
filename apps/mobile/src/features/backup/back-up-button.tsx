import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseMutation } from '../../services/database-hooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { shareBackup } from './backup-actions';
import type { OutcomeProps } from './outcome-banner';

export function BackUpButton({ onOutcome }: OutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { fileService, getNowMs } = useServices();
  const { mutate, isPending } = useDatabaseMutation([], (database) =>
    shareBackup(database, fileService, getNowMs()),
  );

  // There is no success message: the share sheet does not tell whether the file was really saved.
  function startBackup(): void {
    onOutcome(null);
    mutate(undefined, {
      onSuccess(sizeError) {
        if (sizeError) onOutcome({ kind: 'backupTooLarge', maxSizeMb: sizeError.maxSizeMb });
      },
      onError: () => onOutcome({ kind: 'backupFailed' }),
    });
  }

  return (
    <Button
      label={t('backup.backUp.button')}
      icon={Archive}
      isBusy={isPending}
      onPress={startBackup}
    />
  );
}
