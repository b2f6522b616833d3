import { readFileSync, writeFileSync } from 'node:fs';

/** The CLDR locale of each catalogue. */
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
    const lines = [...countries]
      .sort()
      .map((country) => `    "${country}": ${JSON.stringify(displayNames.of(country))}`);
    const file = new URL(language === 'en' ? 'en.json' : `${language}.jsonc`, catalogDirectory);
    const section = `"countries": {\n${lines.join(',\n')}\n  }`;
    // Replaced as text: JSON.stringify would unescape the invisible characters in other sections.
    writeFileSync(file, readFileSync(file, 'utf8').replace(/"countries": \{[^}]*\}/, section));
  }
}
