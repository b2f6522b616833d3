import type { EntryDraft } from '@seasick/core/logbook';

export interface DraftProps {
  draft: EntryDraft;
  /** Takes a function, so that a late GPS fix or forecast applies to the latest draft. */
  updateDraft: (update: (current: EntryDraft) => EntryDraft) => void;
}
