import { randomBytes } from 'node:crypto';

import {
  ensureDatabase,
  findPostgresUrl,
  POSTGRES_HELP,
  runQuery,
} from '../../dev/server/postgres';

/** Creates an empty database on the server of DATABASE_URL, or else on the local one. */
export async function createPostgresDatabase() {
  const serverUrl = await findPostgresUrl();
  if (!serverUrl) throw new Error(POSTGRES_HELP);
  const name = `seasick_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await ensureDatabase(serverUrl, name),
    async drop() {
      await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
