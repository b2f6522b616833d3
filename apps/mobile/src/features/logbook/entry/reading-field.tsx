import {
  type Field,
  type FieldInput,
  getValidValue,
  LOG_FIELDS,
  type LogFieldKey,
} from '@seasick/core';
import { editDraftField } from '@seasick/core/logbook';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { NumberField } from '../../../ui/number-field';
import type { DraftProps } from './draft-props';
import { WeatherCodeField } from './weather-code-field';

interface ReadingFieldProps extends Pick<DraftProps, 'updateDraft'> {
  fieldKey: LogFieldKey;
  input: FieldInput;
  isFetched: boolean;
}

/** Memoized, so that a keystroke renders one field. */
export const ReadingField = memo(function ReadingField({
  fieldKey,
  input,
  isFetched,
  updateDraft,
}: ReadingFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatWind } = useFormatter();
  const field: Field = LOG_FIELDS[fieldKey];
  const fieldProps = {
    label: t(`fields.labels.${fieldKey}`),
    input,
    isFetched,
    onChange: (edited: FieldInput) =>
      updateDraft((current) => editDraftField(current, fieldKey, edited)),
  };
  if (field.quantity === 'code') return <WeatherCodeField {...fieldProps} />;

  const value = getValidValue(field, input);
  const hint =
    field.quantity === 'windSpeed' && value !== null
      ? formatWind(value)
      : t(`fields.hints.${fieldKey}`, { defaultValue: '' });
  return <NumberField {...fieldProps} field={field} hint={hint || undefined} />;
});
