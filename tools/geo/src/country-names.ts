import { mkdirSync, writeFileSync } from 'node:fs';

/** The CLDR locale of each catalog directory. */
const LOCALES = {
  en: 'en-GB',
  nl: 'nl',
  de: 'de',
  fr: 'fr',
  es: 'es',
  it: 'it',
  pt: 'pt-PT',
  pl: 'pl',
  sv: 'sv',
  nb: 'nb',
  da: 'da',
  el: 'el',
  ar: 'ar',
};

/** Hermes has no `Intl.DisplayNames`, so the names are generated from Node's. */
export function writeCountryNames(countries: Set<string>, catalogDirectory: URL): void {
  for (const [language, locale] of Object.entries(LOCALES)) {
    const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
    const entries = [...countries].sort().map((country) => [country, displayNames.of(country)]);
    const directory = new URL(`${language}/`, catalogDirectory);
    mkdirSync(directory, { recursive: true });
    writeFileSync(
      new URL('countries.json', directory),
      `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
    );
  }
}
