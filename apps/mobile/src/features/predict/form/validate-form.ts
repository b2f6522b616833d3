import {
  type FieldInput,
  PREDICT_FIELDS,
  type PredictFieldKey,
  validateFieldInput,
} from '@seasick/core';

const FIELD_KEYS = Object.keys(PREDICT_FIELDS) as PredictFieldKey[];
const OPTIONAL_IN_FLAT_CALM: PredictFieldKey[] = ['wavePeriodS', 'waveFromDeg'];

export type FormValidation =
  | { status: 'valid'; values: Record<PredictFieldKey, number> }
  | { status: 'invalidFields' | 'missingFields'; keys: PredictFieldKey[] };

export function validateForm(inputs: Record<PredictFieldKey, FieldInput>): FormValidation {
  const invalidKeys = FIELD_KEYS.filter((key) =>
    validateFieldInput(PREDICT_FIELDS[key], inputs[key]),
  );
  if (invalidKeys.length > 0) return { status: 'invalidFields', keys: invalidKeys };

  const optionalKeys = inputs.waveHeightM.value === 0 ? OPTIONAL_IN_FLAT_CALM : [];
  const missingKeys = FIELD_KEYS.filter(
    (key) => inputs[key].value === null && !optionalKeys.includes(key),
  );
  if (missingKeys.length > 0) return { status: 'missingFields', keys: missingKeys };

  const values = Object.fromEntries(FIELD_KEYS.map((key) => [key, inputs[key].value ?? 0]));
  return { status: 'valid', values: values as Record<PredictFieldKey, number> };
}
