import type { UnitPreferences } from '@seasick/core';
import type { TFunction } from 'i18next';

export interface FormatContext {
  t: TFunction;
  locale: string;
  direction: 'ltr' | 'rtl';
  preferences: UnitPreferences;
  uses24HourClock: boolean;
}

/** Without a left-to-right isolate, right-to-left text shows "-1.5 °C" as "C° 1.5-". */
export function isolateLtr(text: string, direction: FormatContext['direction']): string {
  return direction === 'rtl' ? `\u2066${text}\u2069` : text;
}
