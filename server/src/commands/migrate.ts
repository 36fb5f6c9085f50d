import { withDatabase } from '../lib/database.ts';
import { applyMigrations } from '../lib/migrations.ts';
import { runMain } from '../lib/process.ts';
import { parseSettings } from '../lib/settings.ts';

await runMain(async (logger) => {
  const names = await withDatabase(parseSettings(process.env).DATABASE_URL, applyMigrations);
  logger.info(names.length > 0 ? `Applied ${names.join(', ')}` : 'No migration is pending');
});
