import { hasSqlState, SQL_STATES } from './database.ts';
import { getErrorMessage } from './errors.ts';
import { createLogger, type Logger } from './logger.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Runs an entry point. A failure prints its message, without a stack trace, and sets exit status 1. */
export async function runMain(main: (logger: Logger) => Promise<void>): Promise<void> {
  const logger = createLogger();
  try {
    await main(logger);
  } catch (error) {
    const hint = hasSqlState(error, SQL_STATES.undefinedTable) ? '. Run "npm run db:migrate".' : '';
    logger.error(getErrorMessage(error) + hint);
    process.exitCode = 1;
  }
}

/** Resolves on SIGINT or SIGTERM, after which the process has SHUTDOWN_TIMEOUT_MS to finish. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
