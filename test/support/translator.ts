import { readCatalogFile } from '../../apps/mobile/locales.config';
import { createTranslator } from '../../apps/mobile/src/i18n/translator';

export function loadTranslator(language) {
  return createTranslator(language, readCatalogFile(language));
}
