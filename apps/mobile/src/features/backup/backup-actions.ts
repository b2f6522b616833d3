import {
  type BackupParseResult,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
  parseBackup,
  serializeBackup,
} from '@seasick/core/backup';
import { createFileName } from '@seasick/core/export';

import type { Database } from '../../data/database';
import { readUserData } from '../../data/read-user-data';
import type { FileService } from '../../services/files';

const TOO_LARGE_ERROR = { kind: 'tooLarge', maxSizeMb: MAX_BACKUP_SIZE_MB } as const;

/** Returns an error in place of sharing a file that Restore would refuse, and otherwise null. */
export async function shareBackup(
  database: Database,
  fileService: FileService,
  nowMs: number,
): Promise<typeof TOO_LARGE_ERROR | null> {
  const data = await readUserData(database);
  const bytes = serializeBackup({ createdAt: new Date(nowMs).toISOString(), data });
  if (bytes.length > MAX_BACKUP_SIZE_BYTES) return TOO_LARGE_ERROR;

  const name = createFileName('seasickness-backup', nowMs, 'json');
  await fileService.shareFile({ name, mimeType: 'application/json', bytes });
  return null;
}

/** Null when the user cancels the picker. */
export async function pickBackup(fileService: FileService): Promise<BackupParseResult | null> {
  const result = await fileService.pickFile(MAX_BACKUP_SIZE_BYTES);
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'tooLarge':
      return { error: TOO_LARGE_ERROR };
    case 'picked':
      return parseBackup(result.bytes);
  }
}
