import { MAX_TRIP_NAME_LENGTH, validateTripName } from '@seasick/core/logbook';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../ui/dialog';
import { SaveFailedBanner } from '../../ui/save-failed-banner';
import { TextField } from '../../ui/text-field';

interface TripNameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  isSaving?: boolean;
  hasSaveFailed?: boolean;
  /** Receives a trimmed, valid name. */
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function TripNameDialog({
  initialName = '',
  isSaving,
  hasSaveFailed,
  onSubmit,
  ...dialogProps
}: TripNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = text.trim();
  const error = validateTripName(name);
  const visibleError = error === 'blank' && !wasSubmitted ? null : error;

  function submitName(): void {
    setWasSubmitted(true);
    if (!error) onSubmit(name);
  }

  return (
    <Dialog {...dialogProps} isBusy={isSaving} onConfirm={submitName}>
      <TextField
        label={t('logbook.trips.name')}
        value={text}
        error={
          visibleError
            ? t(`logbook.trips.nameErrors.${visibleError}`, { limit: MAX_TRIP_NAME_LENGTH })
            : undefined
        }
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      {hasSaveFailed && <SaveFailedBanner />}
    </Dialog>
  );
}
