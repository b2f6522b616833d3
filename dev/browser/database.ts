import { DatabaseInUseError, type SqlConnection } from '@seasick/mobile/src/data/sql-connection';
import { openDatabase as openExpoDatabase } from '@seasick/mobile/src/device/database';

/** Long enough for a page that is being reloaded to release the lock. */
const LOCK_TIMEOUT_MS = 3000;

/** The browser's SQLite files can be open in one tab only. The lock is held until the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseInUseError('Another tab holds the database lock')));
  });
}

let hasTabLock = false;

export function ownsDatabaseFiles(): boolean {
  return hasTabLock;
}

async function connectToDatabase(): Promise<SqlConnection> {
  if (!hasTabLock) await acquireTabLock();
  hasTabLock = true;
  const connection = await openExpoDatabase().catch((error: unknown) => {
    if (!String(error).includes('createSyncAccessHandle')) throw error;
    // The worker of a closed page holds the files a moment longer, and expo-sqlite cannot retry.
    window.location.reload();
    return new Promise<never>(() => undefined);
  });
  // In a private window each page read is a call to another process, so large pages are faster.
  await connection.execute('PRAGMA page_size = 32768', []);
  return connection;
}

let firstConnection: Promise<SqlConnection> | undefined;

export function preopenDatabase(): void {
  firstConnection = connectToDatabase();
  // The app reports a failure when it calls `openDatabase`.
  firstConnection.catch(() => undefined);
}

/** The first call takes over from `preopenDatabase`. A later one is a retry. */
export function openDatabase(): Promise<SqlConnection> {
  const connection = firstConnection ?? connectToDatabase();
  firstConnection = undefined;
  return connection;
}
