import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { test } from 'vitest';
import {
  createDisposableDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.ts';
import { getDevelopmentDatabaseUrl } from '../../dev/settings.ts';
import { connectDatabase } from '../../src/lib/database.ts';
import { applyMigrations } from '../../src/lib/migrations.ts';

/** Returns the address of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), `gongmo_bell_test_${randomUUID().slice(0, 8)}`);
}

/** Each test file gets a database of its own, and each test that uses `pool` a freshly migrated schema. */
export const it = test.extend<{ databaseUrl: string; pool: pg.Pool }>({
  databaseUrl: [
    async ({}, provide) => {
      const databaseUrl = generateDatabaseUrl();
      await createDisposableDatabase(databaseUrl);
      await provide(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
  pool: async ({ databaseUrl }, provide) => {
    const pool = await connectDatabase(databaseUrl);
    await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    await applyMigrations(pool);
    await provide(pool);
    await pool.end();
  },
});
