import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteLogEntry } from '../../../data/log-entry-repository';
import { IconButton } from '../../../ui/button';
import { DeleteDialog } from '../../../ui/delete-dialog';

interface DeleteEntryButtonProps {
  entryId: string;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('logbook.entry.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('logbook.entry.deleteTitle')}
          message={t('logbook.cannotUndo')}
          deleteRecord={(database) => deleteLogEntry(database, entryId)}
          scopes={['logbook']}
          onDeleted={() => {
            setIsConfirming(false);
            onDeleted();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
