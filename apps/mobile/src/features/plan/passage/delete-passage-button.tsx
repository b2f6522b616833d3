import type { Passage } from '@seasick/core/planning';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../../data/database';
import { deletePassage } from '../../../data/passage-repository';
import { goBack } from '../../../services/navigation';
import { Button } from '../../../ui/button';
import { DeleteDialog } from '../../../ui/delete-dialog';

export function DeletePassageButton({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deletePassageAndGoBack(database: Database): Promise<void> {
    await deletePassage(database, passage.id);
    // Before the queries refresh, which would show this screen as "Nothing here".
    goBack('/passages');
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('passage.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('passage.deleteQuestion', { name: passage.name })}
          message={t('passage.deleteMessage')}
          deleteRecord={deletePassageAndGoBack}
          scopes={['passages']}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
