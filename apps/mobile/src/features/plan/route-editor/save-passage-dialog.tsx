import type { Spot } from '@seasick/core';
import { MAX_PASSAGE_NAME_LENGTH, type Passage } from '@seasick/core/planning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savePassage } from '../../../data/passage-repository';
import { useDatabaseMutation } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';
import { Dialog } from '../../../ui/dialog';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { TextField } from '../../../ui/text-field';

interface SavePassageDialogProps {
  /** Null for a new passage. */
  passage: Passage | null;
  waypoints: Spot[];
  onSaved: (id: string) => void;
  onCancel: () => void;
}

/** "Cowes – Cherbourg", from the ends that have a place name. */
function suggestName(waypoints: Spot[]): string {
  return [...new Set([waypoints[0]?.placeName, waypoints.at(-1)?.placeName])]
    .filter(Boolean)
    .join(' – ');
}

export function SavePassageDialog({
  passage,
  waypoints,
  onSaved,
  onCancel,
}: SavePassageDialogProps): ReactNode {
  const { t } = useTranslation();
  const { createId, getNowMs } = useServices();
  const { mutate, isPending, isError } = useDatabaseMutation(['passages', 'outlooks'], savePassage);
  const [text, setText] = useState(passage?.name ?? (suggestName(waypoints) || t('passage.title')));
  const name = text.trim();
  const isValid = name.length > 0 && name.length <= MAX_PASSAGE_NAME_LENGTH;

  function submitPassage(): void {
    if (!isValid) return;
    const savedAt = new Date(getNowMs()).toISOString();
    const editedPassage = {
      id: createId(),
      createdAt: savedAt,
      stayH: null,
      ...passage,
      name,
      waypoints,
      updatedAt: savedAt,
    };
    mutate(editedPassage, { onSuccess: () => onSaved(editedPassage.id) });
  }

  return (
    <Dialog
      title={t('passage.editor.nameTitle')}
      confirmLabel={t('common.save')}
      isBusy={isPending}
      onConfirm={submitPassage}
      onCancel={onCancel}
    >
      <TextField
        label={t('passage.editor.name')}
        value={text}
        error={
          isValid ? undefined : t('passage.editor.nameError', { limit: MAX_PASSAGE_NAME_LENGTH })
        }
        onChangeText={setText}
        onSubmitEditing={submitPassage}
      />
      {isError && <SaveFailedBanner />}
    </Dialog>
  );
}
