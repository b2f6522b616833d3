import path from 'node:path';

import { DEFAULT_BOAT } from '@seasick/core';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { findBoat, saveBoat } from '../../apps/mobile/src/data/boat-repository';
import bundledMigrations from '../../apps/mobile/src/data/migrations/bundle.json';
import { openTestDatabase } from '../support/sqlite';

test('a failed batch does not roll back a write that was made while it ran', async () => {
  const database = await openTestDatabase();
  const [batch] = await Promise.allSettled([
    database.batch([database.run(sql`SELECT 1`), database.run(sql`SELECT * FROM missing_table`)]),
    saveBoat(database, DEFAULT_BOAT, '2027-06-01T14:00:00.000Z'),
  ]);
  expect(batch.status).toBe('rejected');
  expect(await findBoat(database)).toEqual(DEFAULT_BOAT);
});

test('foreign keys are on after migrating', async () => {
  const database = await openTestDatabase();
  expect(await database.get(sql`PRAGMA foreign_keys`)).toEqual([1]);
});

test('the bundled migrations are those that drizzle-kit generated', () => {
  const migrationsFolder = path.join(__dirname, '../../apps/mobile/src/data/migrations');
  expect(bundledMigrations).toEqual(
    readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql),
  );
});
