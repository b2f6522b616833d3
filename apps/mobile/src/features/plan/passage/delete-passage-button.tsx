import type { Passage } from '@seasick/core/planning';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePassage } from '../../../data/passage-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { goBack } from '../../../services/navigation';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';

export function DeletePassageButton({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, isError } = useDatabaseMutation(['passages'], async (database) => {
    await deletePassage(database, passage.id);
    // Before the queries refresh, which would show this screen as "Nothing here".
    goBack('/passages');
  });

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('passage.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('passage.deleteQuestion', { name: passage.name })}
          message={t('passage.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={isPending}
          onConfirm={() => mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {isError && <SaveFailedBanner />}
        </Dialog>
      )}
    </>
  );
}
