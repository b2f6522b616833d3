import { z } from 'zod';

import { instantSchema } from './record-schemas';
import { type UserData, userDataSchema } from './user-data';

const BACKUP_FORMAT = 'seasickness-comfort-calculator-backup';
const HEADER_SIZE_BYTES = 100;

/** Raise it whenever a record gains a field or a value, so that older builds refuse the file. */
const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

export interface Backup {
  createdAt: string;
  data: UserData;
}

export type BackupError =
  | { kind: 'foreign' }
  | { kind: 'newerFormat' }
  | { kind: 'tooLarge'; maxSizeMb: number }
  /** `path` locates the first invalid value. It is null when the file is not well-formed JSON. */
  | { kind: 'damaged'; path: string | null };

export type BackupParseResult = { backup: Backup } | { error: BackupError };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerFormatSchema = formatSchema.extend({ version: z.number().int().gt(BACKUP_VERSION) });
const backupFileSchema = formatSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  data: userDataSchema,
});

/** UTF-8 JSON. Throws a ZodError in place of writing a file that `parseBackup` would reject. */
export function serializeBackup(backup: Backup): Uint8Array<ArrayBuffer> {
  const file = backupFileSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...backup,
  });
  return new TextEncoder().encode(JSON.stringify(file));
}

/** Validates the whole file: there is no partial result. */
export function parseBackup(bytes: Uint8Array): BackupParseResult {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return {
      error: hasBackupHeader(bytes) ? { kind: 'damaged', path: null } : { kind: 'foreign' },
    };
  }

  if (!formatSchema.safeParse(json).success) return { error: { kind: 'foreign' } };
  if (newerFormatSchema.safeParse(json).success) return { error: { kind: 'newerFormat' } };

  const { data: file, error } = backupFileSchema.safeParse(json);
  if (error) return { error: { kind: 'damaged', path: error.issues[0]?.path.join('.') ?? null } };
  return { backup: { createdAt: file.createdAt, data: file.data } };
}

/** `format` is the first key, so even a truncated backup starts with it. */
function hasBackupHeader(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.subarray(0, HEADER_SIZE_BYTES)).includes(BACKUP_FORMAT);
}
