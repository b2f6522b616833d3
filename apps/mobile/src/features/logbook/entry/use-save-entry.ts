import { createTrip, type EntryDraft, toLogEntry } from '@seasick/core/logbook';

import { saveLogEntry } from '../../../data/log-entry-repository';
import { usePlaceLookup } from '../../../map/use-place-lookup';
import { type DatabaseMutation, useDatabaseMutation } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';

/** Stores a valid draft. With `newTripName`, its trip is created in the same transaction. */
export function useSaveEntry(newTripName?: string): DatabaseMutation<EntryDraft, void> {
  const { getNowMs } = useServices();
  const lookUpSpot = usePlaceLookup();

  return useDatabaseMutation(['logbook'], async (database, draft: EntryDraft) => {
    const { position, place, tripId } = draft;
    if (position === null) throw new Error('draft.position is null');
    const spot = place ? { ...position, ...place } : await lookUpSpot(position);
    const nowMs = getNowMs();
    const newTrip = newTripName === undefined ? undefined : createTrip(newTripName, tripId, nowMs);
    await saveLogEntry(database, toLogEntry(draft, spot, new Date(nowMs).toISOString()), newTrip);
  });
}
