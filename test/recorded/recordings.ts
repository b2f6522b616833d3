import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

export function resolveRecording(relativePath) {
  const directory = process.env.RECORDINGS_DIR;
  if (!directory) throw new Error('RECORDINGS_DIR is not set: see docs/contributing.md.');
  return path.resolve(directory, relativePath);
}

export function readRecording(relativePath) {
  return readFileSync(resolveRecording(relativePath), 'utf8');
}

/** One object per row, keyed by header. Numeric cells are numbers and empty cells are ''. */
export function readCsvRecording(relativePath) {
  return parse(readRecording(relativePath), { columns: true, cast: true });
}
