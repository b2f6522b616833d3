import { parse } from 'csv-parse/browser/esm/sync';

import { convertRecordingRows, type RecordingRow } from './recording-rows';
import type { ReplayRun } from './replay-sensor';

export async function readRecordingFile(file: File): Promise<ReplayRun> {
  const rows = parse<RecordingRow>(await file.text(), {
    columns: true,
    cast: true,
    trim: true,
    skip_empty_lines: true,
  });
  const samples = convertRecordingRows(rows);
  return { label: `File: ${file.name}`, getSamples: () => samples };
}
