import { type Language, LANGUAGES, type Settings } from '@seasick/core';

/** Each language's own name, and the locale for numbers and dates when the device has no region for it. */
export const LANGUAGE_DETAILS: Record<Language, { name: string; defaultLocale: string }> = {
  en: { name: 'English', defaultLocale: 'en-GB' },
  nl: { name: 'Nederlands', defaultLocale: 'nl' },
  de: { name: 'Deutsch', defaultLocale: 'de' },
  fr: { name: 'Français', defaultLocale: 'fr' },
  es: { name: 'Español', defaultLocale: 'es' },
  it: { name: 'Italiano', defaultLocale: 'it' },
  pt: { name: 'Português', defaultLocale: 'pt-PT' },
  pl: { name: 'Polski', defaultLocale: 'pl' },
  sv: { name: 'Svenska', defaultLocale: 'sv' },
  nb: { name: 'Norsk', defaultLocale: 'nb' },
  da: { name: 'Dansk', defaultLocale: 'da' },
  el: { name: 'Ελληνικά', defaultLocale: 'el' },
  ar: { name: 'العربية', defaultLocale: 'ar' },
};

/** "System" is the first of the device's languages that the app has, or else English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageTags: string[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageTags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Digits are Western and dates Gregorian in every language, as on charts and instruments. */
export function resolveLocale(language: Language, deviceLanguageTags: string[]): string {
  const regionalTag = deviceLanguageTags.find((tag) => tag.startsWith(`${language}-`));
  return `${regionalTag ?? LANGUAGE_DETAILS[language].defaultLocale}-u-ca-gregory-nu-latn`;
}

export function getDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

function findLanguage(languageTag: string): Language | undefined {
  const [code] = languageTag.split('-');
  return code === 'no' || code === 'nn' ? 'nb' : LANGUAGES.find((language) => language === code);
}
