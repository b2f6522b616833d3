import { MAX_NOTES_LENGTH } from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/card';
import { TextField } from '../../../ui/text-field';
import type { DraftProps } from './draft-props';

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NotesCard({
  draft,
  updateDraft,
  isTooLong,
}: DraftProps & { isTooLong: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        label={t('logbook.entry.notes')}
        value={draft.notes}
        error={isTooLong ? t('logbook.entry.notesTooLong', { limit: MAX_NOTES_LENGTH }) : undefined}
        multiline
        textAlignVertical="top"
        style={styles.input}
        onChangeText={(notes) => updateDraft((current) => ({ ...current, notes }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 120, maxHeight: 240 } });
