import cron from 'node-cron';
import { buildSyncOptions, syncCatalogue } from '../jobs/syncCatalogue.ts';
import { withDatabase } from '../lib/database.ts';
import { getErrorMessage } from '../lib/errors.ts';
import { runMain, waitForShutdownSignal } from '../lib/process.ts';
import { parseSettings } from '../lib/settings.ts';

await runMain(async (logger) => {
  const settings = parseSettings(process.env);
  const options = buildSyncOptions(settings);

  await withDatabase(settings.DATABASE_URL, async (pool) => {
    let currentRun: Promise<void> | undefined;
    function startRunIfIdle(): void {
      currentRun ??= syncCatalogue(pool, options, logger)
        .catch((error: unknown) => logger.error(getErrorMessage(error)))
        .finally(() => {
          currentRun = undefined;
        });
    }

    const task = cron.schedule(settings.SYNC_SCHEDULE, startRunIfIdle, { timezone: 'Asia/Seoul' });
    startRunIfIdle();
    await waitForShutdownSignal();
    await task.destroy();
    await currentRun;
  });
});
