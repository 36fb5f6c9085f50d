import { hash } from 'node:crypto';
import type pg from 'pg';
import { PRODUCTION_ORIGIN, syncCatalogue } from '../src/jobs/syncCatalogue.ts';
import { hasSqlState, SQL_STATES, withDatabase } from '../src/lib/database.ts';
import { getKstDate } from '../src/lib/dates.ts';
import type { Logger } from '../src/lib/logger.ts';
import { applyMigrations } from '../src/lib/migrations.ts';
import type { Settings } from '../src/lib/settings.ts';
import { getCatalogueState, withSyncLock } from '../src/repositories/catalogue.ts';
import { readSourceText } from '../src/source/readSourceText.ts';
import { checkDatabaseExists, dropDatabase, isDisposableDatabase } from './databaseAdministration.ts';
import { createFakeAnalysisModel } from './fakeAnalysisModel.ts';
import { buildSampleCatalogue } from './sampleCatalogue.ts';

async function assertNoProductionCatalogue(pool: pg.Pool): Promise<void> {
  const state = await getCatalogueState(pool).catch((error: unknown) => {
    if (hasSqlState(error, SQL_STATES.undefinedTable)) return undefined;
    throw error;
  });
  if (state?.origin === PRODUCTION_ORIGIN) {
    throw new Error(
      'DATABASE_URL holds a catalogue that a production command imported; set it to another database.',
    );
  }
}

async function clearCatalogueOfOtherOrigin(pool: pg.Pool, origin: string): Promise<void> {
  await withSyncLock(pool, async (client) => {
    const state = await getCatalogueState(client);
    if ([null, origin, PRODUCTION_ORIGIN].includes(state.origin)) return;
    await client.query(
      'TRUNCATE offerings, analyses, filing_files, sync_runs; UPDATE catalogue SET id = DEFAULT, origin = NULL',
    );
  });
}

/** Migrates, then imports CATALOGUE_SOURCE or the sample. A change of source recreates the catalogue. */
export async function loadDevelopmentCatalogue(
  pool: pg.Pool,
  settings: Settings,
  logger: Logger,
): Promise<void> {
  await assertNoProductionCatalogue(pool);
  await applyMigrations(pool);

  const source = settings.CATALOGUE_SOURCE;
  const filingsDirectory = source && settings.FILINGS_DIRECTORY;
  const sourceText = source
    ? await readSourceText(source)
    : JSON.stringify(buildSampleCatalogue(getKstDate(new Date())));
  // A source URL can contain an access token, so the origin holds its hash.
  const origin = `development ${source ? hash('sha256', `${source} ${filingsDirectory}`).slice(0, 12) : 'sample'}`;

  await clearCatalogueOfOtherOrigin(pool, origin);
  const readSource = (): Promise<string> => Promise.resolve(sourceText);
  await syncCatalogue(
    pool,
    { origin, readSource, filingsDirectory, analysisModel: createFakeAnalysisModel() },
    logger,
  );
}

export async function dropDevelopmentDatabase(databaseUrl: string): Promise<void> {
  if (!(await checkDatabaseExists(databaseUrl))) return;
  await withDatabase(databaseUrl, async (pool) => {
    await assertNoProductionCatalogue(pool);
    if (!(await isDisposableDatabase(pool))) {
      throw new Error(
        'DATABASE_URL names a database that the development entry did not create; it was not dropped.',
      );
    }
  });
  await dropDatabase(databaseUrl);
}
