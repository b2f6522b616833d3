import type { DraftKey } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/button';
import { SaveFailedBanner } from '../../../ui/save-failed-banner';
import { Text } from '../../../ui/text';
import { MAX_PINNED_FONT_SCALE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

interface SaveFooterProps {
  invalidKeys: DraftKey[];
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
}

export function SaveFooter({
  invalidKeys,
  isSaving,
  hasSaveFailed,
  onSave,
}: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const getLabel = (key: DraftKey): string =>
    key === 'position' || key === 'notes' ? t(`logbook.entry.${key}`) : t(`fields.labels.${key}`);
  const fields = invalidKeys.map(getLabel).join(t('common.listSeparator'));
  const error = invalidKeys.length > 0 ? t('logbook.entry.invalidFields', { fields }) : undefined;
  useAnnouncement(error);

  return (
    <>
      {hasSaveFailed && <SaveFailedBanner />}
      {error !== undefined && (
        <Text
          role="alert"
          variant="caption"
          color="error"
          isCentered
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {error}
        </Text>
      )}
      <Button variant="primary" label={t('common.save')} isBusy={isSaving} onPress={onSave} />
    </>
  );
}
