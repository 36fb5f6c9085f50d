import { runMain } from '../src/lib/process.ts';
import { getDatabaseName } from './databaseAdministration.ts';
import { dropDevelopmentDatabase } from './developmentDatabase.ts';
import { readDevelopmentSettings } from './settings.ts';

await runMain(async (logger) => {
  const databaseUrl = readDevelopmentSettings().DATABASE_URL;
  await dropDevelopmentDatabase(databaseUrl);
  logger.info(`Database ${getDatabaseName(databaseUrl)} no longer exists`);
});
