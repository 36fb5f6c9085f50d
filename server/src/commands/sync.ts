import { parseArgs } from 'node:util';
import { previewImport } from '../jobs/importCatalogue.ts';
import { buildSyncOptions, syncCatalogue } from '../jobs/syncCatalogue.ts';
import { withDatabase } from '../lib/database.ts';
import { runMain } from '../lib/process.ts';
import { parseSettings } from '../lib/settings.ts';

await runMain(async (logger) => {
  const { values } = parseArgs({ options: { 'dry-run': { type: 'boolean' } } });
  // Without "--" before it, npm consumes --dry-run, exports it as npm_config_dry_run and still runs the script.
  const isDryRun = values['dry-run'] ?? process.env.npm_config_dry_run === 'true';
  const settings = parseSettings(process.env);
  const options = buildSyncOptions(settings);
  await withDatabase(settings.DATABASE_URL, (pool) =>
    isDryRun ? previewImport(pool, options, logger) : syncCatalogue(pool, options, logger),
  );
});
