import { type FieldInput, validateFieldInput } from '../fields/field-input';
import { LOG_FIELD_KEYS, LOG_FIELDS, type LogFieldKey } from '../fields/fields';
import { parsePosition } from '../geo/parse-position';
import type { Place, Position, Spot } from '../position';
import { WAVE_KEYS } from '../weather';
import { type LogEntry, MAX_NOTES_LENGTH } from './records';

export type LogInputs = Record<LogFieldKey, FieldInput>;

/** An entry in the editor. Whatever the user does not edit keeps its exact stored value. */
export interface EntryDraft extends Omit<LogEntry, LogFieldKey | keyof Spot | 'updatedAt'> {
  /** Null while the position is blank or cannot be parsed. */
  position: Position | null;
  /** Null unless the position was typed. */
  positionText: string | null;
  /** Null when `position` has not been looked up. */
  place: Place | null;
  inputs: LogInputs;
}

export type DraftKey = 'position' | LogFieldKey | 'notes';

const SCORE_INPUT_KEYS = [...WAVE_KEYS, 'headingDeg', 'speedKn'] as const;

export function mapLogFields<Value>(
  getValue: (key: LogFieldKey) => Value,
): Record<LogFieldKey, Value> {
  const pairs = LOG_FIELD_KEYS.map((key) => [key, getValue(key)]);
  return Object.fromEntries(pairs) as Record<LogFieldKey, Value>;
}

/** Drops the score once a value that it was calculated from has changed. */
export function replaceInputs(draft: EntryDraft, changes: Partial<LogInputs>): EntryDraft {
  const inputs = { ...draft.inputs, ...changes };
  const isScoreValid = SCORE_INPUT_KEYS.every(
    (key) => inputs[key].value === draft.inputs[key].value,
  );
  return { ...draft, inputs, score: isScoreValid ? draft.score : null };
}

export function editDraftField(draft: EntryDraft, key: LogFieldKey, input: FieldInput): EntryDraft {
  return {
    ...replaceInputs(draft, { [key]: input }),
    fetchedFields: draft.fetchedFields.filter((fetchedKey) => fetchedKey !== key),
  };
}

export function setDraftPosition(draft: EntryDraft, { lat, lon }: Position): EntryDraft {
  return { ...draft, position: { lat, lon }, positionText: null, place: null };
}

export function setDraftPositionText(draft: EntryDraft, positionText: string): EntryDraft {
  const result = parsePosition(positionText);
  return { ...draft, position: result.ok ? result.position : null, positionText, place: null };
}

/** The inputs that prevent saving, in editor order. */
export function findInvalidKeys({ position, inputs, notes }: EntryDraft): DraftKey[] {
  const keys: DraftKey[] = LOG_FIELD_KEYS.filter((key) =>
    validateFieldInput(LOG_FIELDS[key], inputs[key]),
  );
  if (position === null) keys.unshift('position');
  if (notes.length > MAX_NOTES_LENGTH) keys.push('notes');
  return keys;
}

/** `draft` must have no invalid keys. `spot` is its position with the place looked up. */
export function toLogEntry(draft: EntryDraft, spot: Spot, updatedAt: string): LogEntry {
  return {
    id: draft.id,
    tripId: draft.tripId,
    time: draft.time,
    utcOffsetMin: draft.utcOffsetMin,
    ...spot,
    ...mapLogFields((key) => draft.inputs[key].value),
    fetchedFields: draft.fetchedFields,
    fetchOrigin: draft.fetchOrigin,
    isForecast: draft.isForecast,
    score: draft.score,
    measurementId: draft.measurementId,
    notes: draft.notes,
    updatedAt,
  };
}
