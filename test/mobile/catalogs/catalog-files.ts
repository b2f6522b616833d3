import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CATALOGS_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src/i18n/catalogs');

export function listSections(language: string) {
  const directory = path.join(CATALOGS_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

/** A catalogue that holds one section, so that its keys are those that the app uses. */
export function readSection(language: string, section: string) {
  const filePath = path.join(CATALOGS_DIRECTORY, language, `${section}.json`);
  return { [section]: JSON.parse(readFileSync(filePath, 'utf8')) };
}
