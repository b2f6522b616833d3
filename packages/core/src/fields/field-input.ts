import { clamp, roundTo, wrapDegrees } from '../numbers';
import { getDisplayUnit, type Unit, type UnitPreferences } from '../units/units';
import type { Field } from './fields';
import { parseDecimal } from './parse-decimal';

const MAX_TYPED_DECIMALS = 2;

/** The state of one numeric input. An unedited value stays exact through unit switches. */
export interface FieldInput {
  /** In the stored unit. Null when the text is blank or is not a number. */
  value: number | null;
  /** The text as typed, and the units it was typed in. Absent until the user edits the field. */
  typed?: { text: string; preferences: UnitPreferences };
}

export type FieldError = 'notANumber' | 'notAnInteger' | 'outOfRange' | 'fullCircle';

/** The limits as the screen shows them: whole numbers in the display unit. */
export function getDisplayRange(
  field: Field,
  preferences: UnitPreferences,
): { min: number; max: number } {
  const unit = getDisplayUnit(field.quantity, preferences);
  return {
    min: roundTo(unit.fromStored(field.min), 0),
    max: roundTo(unit.fromStored(field.max), 0),
  };
}

/** Keeps decimals that were typed: 22.5 kn reopens as 22.5, while 6.2 m/s still shows as 12 kn. */
export function getInputDecimals(storedValue: number, unit: Unit): number {
  const displayValue = unit.fromStored(storedValue);
  const isExact = roundTo(displayValue, MAX_TYPED_DECIMALS) === roundTo(displayValue, 6);
  return isExact ? MAX_TYPED_DECIMALS : unit.decimals;
}

export function parseFieldText(
  field: Field,
  text: string,
  preferences: UnitPreferences,
): FieldInput {
  const displayValue = parseDecimal(text);
  return {
    value: displayValue === null ? null : toStoredValue(field, displayValue, preferences),
    typed: { text, preferences },
  };
}

/** Blank is not an error here: each form decides which of its fields are required. */
export function validateFieldInput(field: Field, { value, typed }: FieldInput): FieldError | null {
  if (value === null) return typed?.text.trim() ? 'notANumber' : null;
  if (field.quantity === 'direction' && value === 360) return 'fullCircle';
  if (value < field.min || value > field.max) return 'outOfRange';
  if (field.isInteger && !Number.isInteger(value)) return 'notAnInteger';
  return null;
}

/** Null when the input is blank or invalid. */
export function getValidValue(field: Field, input: FieldInput): number | null {
  return validateFieldInput(field, input) ? null : input.value;
}

/** Moves to the next multiple of the step. Directions wrap; other fields stop at their limits. */
export function stepFieldInput(
  field: Field,
  { value }: FieldInput,
  sign: 1 | -1,
  preferences: UnitPreferences,
): FieldInput {
  const unit = getDisplayUnit(field.quantity, preferences);
  const step = preferences.units === 'imperial' ? (field.imperialStep ?? field.step) : field.step;
  const displayValue = roundTo(unit.fromStored(value ?? field.stepOrigin ?? 0), unit.decimals);
  const stepCount = roundTo(displayValue / step, 6);
  const nextStepCount = sign > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextValue = roundTo(nextStepCount * step, unit.decimals);
  if (field.quantity === 'direction') return { value: wrapDegrees(nextValue) };

  const { min, max } = getDisplayRange(field, preferences);
  return { value: toStoredValue(field, clamp(nextValue, min, max), preferences) };
}

/** A displayed limit is valid even where it converts to just outside the range: 13 ft is 4 m. */
function toStoredValue(field: Field, displayValue: number, preferences: UnitPreferences): number {
  const storedValue = getDisplayUnit(field.quantity, preferences).toStored(displayValue);
  const { min, max } = getDisplayRange(field, preferences);
  const isInDisplayRange = displayValue >= min && displayValue <= max;
  return isInDisplayRange ? clamp(storedValue, field.min, field.max) : storedValue;
}
