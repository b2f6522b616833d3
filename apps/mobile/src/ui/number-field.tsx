import {
  type Field,
  type FieldInput,
  getDisplayRange,
  getDisplayUnit,
  getInputDecimals,
  parseFieldText,
  stepFieldInput,
  validateFieldInput,
} from '@seasick/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormatter } from '../i18n/formatter';
import { StepButtons } from './stepper';
import { TextField } from './text-field';
import { TEXT_VARIANTS } from './theme';

// The iOS decimal and numeric pads have no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps {
  field: Field;
  label: string;
  hint?: string;
  input: FieldInput;
  onChange: (input: FieldInput) => void;
  isFetched?: boolean;
}

/** A value from the field table: typed or stepped in the display unit, and validated live. */
export function NumberField({
  field,
  label,
  hint,
  input,
  onChange,
  isFetched,
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { preferences, formatCompassPoint, formatDecimal, formatWithUnit } = useFormatter();
  const unit = getDisplayUnit(field.quantity, preferences);
  const { min, max } = getDisplayRange(field, preferences);
  const error = validateFieldInput(field, input);
  const { value, typed } = input;

  function getText(): string {
    if (value === null) return typed?.text ?? '';
    const isTypedInThisUnit = typed && getDisplayUnit(field.quantity, typed.preferences) === unit;
    if (isTypedInThisUnit) return typed.text;
    const decimals = isFetched ? unit.decimals : getInputDecimals(value, unit);
    return formatDecimal(unit.fromStored(value), decimals);
  }

  const hasCompassPoint = field.quantity === 'direction' && value !== null && !error;
  return (
    <TextField
      label={label}
      hint={hint}
      error={
        error
          ? t(`fields.errors.${error}`, {
              min: formatWithUnit(min, unit),
              max: formatWithUnit(max, unit),
            })
          : undefined
      }
      tag={isFetched ? t('fields.fetched') : undefined}
      suffix={hasCompassPoint ? `${unit.symbol} ${formatCompassPoint(value)}` : unit.symbol}
      value={getText()}
      onChangeText={(text) => onChange(parseFieldText(field, text, preferences))}
      keyboardType={field.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      style={styles.input}
      actions={
        <StepButtons
          label={label}
          onStep={(sign) => onChange(stepFieldInput(field, input, sign, preferences))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TEXT_VARIANTS.title.fontSize, fontWeight: '600', paddingVertical: 0 },
});
