import {
  createBlankDraft,
  createDraftFromMeasurement,
  createDraftFromPrediction,
  type EntryDraft,
  validateTripName,
} from '@seasick/core/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, useRouteParams } from '../../../services/navigation';
import { useServices } from '../../../services/services';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { type EntrySourceParams, useEntrySource, useTrip } from '../queries';
import { EntryEditor } from './entry-editor';

/** Either `tripId` or `newTripName` is given. */
type NewEntryParams = EntrySourceParams & { tripId?: string; newTripName?: string };

export function NewEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { createId, getNowMs } = useServices();
  const { tripId = '', newTripName = '', ...sourceParams } = useRouteParams<NewEntryParams>();
  const tripQuery = useTrip(tripId);
  const sourceQuery = useEntrySource(sourceParams);
  const source = sourceQuery.data;

  const createsTrip = validateTripName(newTripName.trim()) === null;
  const isTripMissing = !createsTrip && !tripQuery.data;
  const isSourceMissing =
    Boolean(sourceParams.predictionId ?? sourceParams.measurementId) && !source;
  if (isTripMissing || isSourceMissing) {
    return (
      <Screen title={t('logbook.entry.newTitle')} onBack={() => goBack('/logbook')}>
        <QueryState query={isTripMissing ? tripQuery : sourceQuery} />
      </Screen>
    );
  }

  function createDraft(): EntryDraft {
    const ids = { id: createId(), tripId: createsTrip ? createId() : tripId };
    if (!source) return createBlankDraft(ids, getNowMs());
    return 'seaState' in source
      ? createDraftFromMeasurement(ids, source)
      : createDraftFromPrediction(ids, source);
  }

  return (
    <EntryEditor
      createDraft={createDraft}
      newTripName={createsTrip ? newTripName.trim() : undefined}
    />
  );
}
