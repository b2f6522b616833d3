// Metro cannot import .sql files, so drizzle-kit's migrations ship as one JSON file.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = path.join(__dirname, '../apps/mobile/src/data/migrations');
const migrations = readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql);
writeFileSync(
  path.join(migrationsFolder, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
