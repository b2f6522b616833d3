import { loadBackupActions } from '@seasick/mobile/src/features/backup/load-backup-actions';
import { loadExporter } from '@seasick/mobile/src/features/export/load-exporter';

import { preloadMapDatabase } from './map-database';

/** A phone installs everything at once. The browser build fetches each `import()` as a chunk. */
export function preloadForOfflineUse(): void {
  preloadMapDatabase();
  Promise.all([loadExporter(), loadBackupActions()]).catch((error: unknown) =>
    console.warn('Chunk preload failed', error),
  );
}
