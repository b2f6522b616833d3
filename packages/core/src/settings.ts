import type { UnitPreferences } from './units/units';

export const LANGUAGES = [
  'en',
  'nl',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'pl',
  'sv',
  'nb',
  'da',
  'el',
  'ar',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const GUIDE_FONT_STEPS = { min: 1, max: 5 };
export const TRIP_DURATIONS_H = [1, 2, 3, 4, 5, 6, 8, 10, 12];

export interface Settings extends UnitPreferences {
  language: (typeof LANGUAGE_SETTINGS)[number];
  theme: (typeof THEME_SETTINGS)[number];
  guideFontStep: number;
  /** The trip length that seasickness and best windows are worked out for. */
  tripDurationH: number;
  /** Whether a best window may include hours of darkness. */
  allowsNight: boolean;
}

/** The first unit system comes from the device. */
export const DEFAULT_SETTINGS: Omit<Settings, 'units'> = {
  language: 'system',
  windUnit: 'kn',
  theme: 'system',
  guideFontStep: 2,
  tripDurationH: 2,
  allowsNight: false,
};
