import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import type { Amount, Dosage } from './dosages';

/** Enough for one microgram in mg, so that no dose is rounded. */
const MAX_DECIMALS = 3;

/** The interpolation values for a text that describes `dosage`. */
export function useFormattedDosage(dosage: Dosage): Record<string, string> {
  const { t } = useTranslation();
  const { formatDecimal, formatWithUnit } = useFormatter();

  function formatValue(value: number, unit: Amount['unit']): string {
    // Mass symbols are not translated, so that no translation can change a dose's unit.
    if (unit === 'mg' || unit === 'g')
      return formatWithUnit(value, { symbol: unit, decimals: MAX_DECIMALS });
    const amount = formatDecimal(value, MAX_DECIMALS);
    return unit === null ? amount : t(`guide.amounts.${unit}`, { amount });
  }

  function formatAmount({ value, maxValue, unit }: Amount): string {
    if (maxValue === undefined) return formatValue(value, unit);
    return t('guide.amounts.range', {
      min: formatValue(value, null),
      max: formatValue(maxValue, unit),
    });
  }

  return Object.fromEntries(
    Object.entries(dosage).map(([name, amount]) => [name, formatAmount(amount)]),
  );
}
