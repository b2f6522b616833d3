/** Keeps zod and the backup schema out of the Settings screen's first render. */
export function loadBackupActions(): Promise<typeof import('./backup-actions')> {
  return import('./backup-actions');
}
