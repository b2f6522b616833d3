import { type EntryDraft, findInvalidKeys } from '@seasick/core/logbook';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { goBack } from '../../../services/navigation';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { UnsavedChangesGuard } from '../../../ui/unsaved-changes-guard';
import { DeleteEntryButton } from './delete-entry-button';
import { FetchWeatherSection } from './fetch-weather-section';
import { NotesCard } from './notes-card';
import { PositionField } from './position-field';
import { ReadingCards } from './reading-cards';
import { SaveFooter } from './save-footer';
import { ForecastBanner, MeasurementCard } from './source-details';
import { TimeFields } from './time-fields';
import { useSaveEntry } from './use-save-entry';

interface EntryEditorProps {
  /** Called once, on mount. */
  createDraft: () => EntryDraft;
  isStored?: boolean;
  /** Given when the draft's trip does not exist yet. */
  newTripName?: string;
}

export function EntryEditor({ createDraft, isStored, newTripName }: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const [initialDraft] = useState(createDraft);
  const [draft, updateDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const saveMutation = useSaveEntry(newTripName);
  const invalidKeys = findInvalidKeys(draft);
  const draftProps = { draft, updateDraft };
  const { tripId } = draft;

  // Navigates from an effect, because the guard must first render with `hasChanges` off.
  useEffect(() => {
    if (outcome === null) return;
    const params = { tripId, ...(outcome === 'saved' && { saved: 'true' }) };
    router.dismissTo({ pathname: '/logbook/[tripId]', params }, { withAnchor: true });
  }, [outcome, tripId]);

  function saveDraft(): void {
    Keyboard.dismiss();
    if (invalidKeys.length > 0) setShowsErrors(true);
    else saveMutation.mutate(draft, { onSuccess: () => setOutcome('saved') });
  }

  return (
    <Screen
      title={isStored ? t('logbook.entry.editTitle') : t('logbook.entry.newTitle')}
      onBack={() => goBack('/logbook')}
      headerActions={
        isStored && <DeleteEntryButton entryId={draft.id} onDeleted={() => setOutcome('deleted')} />
      }
      footer={
        <SaveFooter
          invalidKeys={showsErrors ? invalidKeys : []}
          isSaving={saveMutation.isPending || outcome !== null}
          hasSaveFailed={saveMutation.isError}
          onSave={saveDraft}
        />
      }
    >
      {draft.isForecast && <ForecastBanner score={draft.score} />}
      {draft.measurementId !== null && <MeasurementCard measurementId={draft.measurementId} />}
      <Card>
        <TimeFields {...draftProps} />
        <PositionField {...draftProps} showsRequiredError={showsErrors} />
      </Card>
      <FetchWeatherSection {...draftProps} onPositionMissing={() => setShowsErrors(true)} />
      <ReadingCards {...draftProps} />
      <NotesCard {...draftProps} isTooLong={invalidKeys.includes('notes')} />
      <UnsavedChangesGuard hasChanges={draft !== initialDraft && outcome === null} />
    </Screen>
  );
}
