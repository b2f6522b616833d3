import { readFileSync } from 'node:fs';

export function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(new URL(import.meta.resolve(specifier)), 'utf8'));
}
