import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import { createApp } from './createApp.ts';
import type { Logger } from './lib/logger.ts';
import { waitForShutdownSignal } from './lib/process.ts';
import type { Settings } from './lib/settings.ts';
import { createCatalogueCache } from './services/catalogueCache.ts';

const CACHE_REFRESH_INTERVAL_MS = 2_000;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

export async function startServer(pool: pg.Pool, settings: Settings, logger: Logger): Promise<RunningServer> {
  const cache = await createCatalogueCache(pool, logger);
  const server = createApp(cache, settings, logger).listen(settings.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on PORT ${settings.PORT} (${error.message}). Set PORT to a free port.`);
  });
  const refreshTimer = setInterval(() => void cache.refreshSnapshot(), CACHE_REFRESH_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      clearInterval(refreshTimer);
      // close() ends only the idle connections. The others must not stay alive after their response.
      server.keepAliveTimeout = 1;
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      await once(server.close(), 'close');
    },
  };
}

export async function serveUntilShutdown(pool: pg.Pool, settings: Settings, logger: Logger): Promise<void> {
  const server = await startServer(pool, settings, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info(`Listening on port ${server.port}`);
  await shutdownSignal;
  logger.info('Shutting down');
  await server.close();
}
