import { withDatabase } from './lib/database.ts';
import { runMain } from './lib/process.ts';
import { parseSettings } from './lib/settings.ts';
import { serveUntilShutdown } from './startServer.ts';

await runMain(async (logger) => {
  const settings = parseSettings(process.env);
  await withDatabase(settings.DATABASE_URL, (pool) => serveUntilShutdown(pool, settings, logger));
});
