import type pg from 'pg';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { parseSettings } from '../../src/lib/settings.ts';
import { startServer } from '../../src/startServer.ts';
import { createRecordingLogger } from './catalogue.ts';

export async function startTestServer(pool: pg.Pool, environment: NodeJS.ProcessEnv = {}) {
  const settings = parseSettings({ DATABASE_URL: pool.options.connectionString, PORT: '0', ...environment });
  const logger = createRecordingLogger();
  const server = await startServer(pool, settings, logger);
  onTestFinished(server.close);
  return { api: supertest(`http://127.0.0.1:${server.port}`), logger };
}
