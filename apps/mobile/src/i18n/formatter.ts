import type { Field, Hazard, Position, Spot, UnitPreferences } from '@seasick/core';
import { formatPosition } from '@seasick/core/geo';
import { createContext } from 'react';

import { useRequiredContext } from '../services/use-required-context';
import { type FormatContext, isolateLtr } from './format-context';
import { getHazardKey } from './hazard-key';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';
import { createTimeFormatter, type TimeFormatter } from './time-formatter';

/** Turns stored values into text, in the user's language, units and clock. */
export interface Formatter extends NumberFormatter, TimeFormatter {
  preferences: UnitPreferences;
  formatPosition: (position: Position) => string;
  formatCountry: (countryCode: string) => string;
  /** "Cowes, United Kingdom", or the coordinates where there is no place name. */
  formatSpot: (spot: Spot) => string;
  formatWeatherCode: (wmoCode: number) => string;
  /** A value from the field table, in its fullest form. */
  formatField: (field: Field, storedValue: number) => string;
  formatHazards: (hazards: Hazard[]) => string;
}

export function createFormatter(context: FormatContext): Formatter {
  const { t, direction, preferences } = context;
  const formatter: Formatter = {
    ...createNumberFormatter(context),
    ...createTimeFormatter(context),
    preferences,
    formatPosition: (position) => isolateLtr(formatPosition(position), direction),
    formatCountry: (countryCode) => t(`countries.${countryCode}`, { defaultValue: countryCode }),
    formatSpot(spot) {
      const name = spot.placeName ?? formatter.formatPosition(spot);
      return spot.country === null
        ? name
        : [name, formatter.formatCountry(spot.country)].join(t('common.listSeparator'));
    },
    formatWeatherCode: (wmoCode) => t(`weatherCodes.${wmoCode}`, { defaultValue: String(wmoCode) }),
    formatField({ quantity }, storedValue) {
      if (quantity === 'direction') return formatter.formatDirection(storedValue);
      if (quantity === 'windSpeed') return formatter.formatWind(storedValue);
      if (quantity === 'code') return formatter.formatWeatherCode(storedValue);
      return formatter.formatQuantity(quantity, storedValue);
    },
    formatHazards: (hazards) =>
      hazards.map((hazard) => t(`${getHazardKey(hazard)}.title`)).join(t('common.listSeparator')),
  };
  return formatter;
}

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
