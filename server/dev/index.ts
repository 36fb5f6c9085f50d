import { withDatabase } from '../src/lib/database.ts';
import { runMain } from '../src/lib/process.ts';
import { serveUntilShutdown } from '../src/startServer.ts';
import { checkDatabaseExists, createDisposableDatabase } from './databaseAdministration.ts';
import { loadDevelopmentCatalogue } from './developmentDatabase.ts';
import { readDevelopmentSettings } from './settings.ts';

await runMain(async (logger) => {
  const settings = readDevelopmentSettings();
  if (!(await checkDatabaseExists(settings.DATABASE_URL))) {
    await createDisposableDatabase(settings.DATABASE_URL);
  }
  await withDatabase(settings.DATABASE_URL, async (pool) => {
    await loadDevelopmentCatalogue(pool, settings, logger);
    await serveUntilShutdown(pool, settings, logger);
  });
});
