import { expect, onTestFinished } from 'vitest';
import { connectDatabase } from '../../src/lib/database.ts';
import { buildRow, syncRows } from '../support/catalogue.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { it } from '../support/fixtures.ts';
import { startTestServer } from '../support/http.ts';

async function startProxiedServer(databaseUrl: string) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxiedPool = await connectDatabase(proxy.url);
  onTestFinished(() => proxiedPool.end());
  const { api } = await startTestServer(proxiedPool);
  return { proxy, api, getHealth: async () => (await api.get('/health').expect(200)).body };
}

it('reports no successful sync before the first one', async ({ pool }) => {
  const { api } = await startTestServer(pool);
  await api.get('/health').expect(200, { status: 'ok', offeringCount: 0, lastSuccessfulSyncAt: null });
});

it('reports the last successful sync, not a later failed one', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  const { rows } = await pool.query('SELECT finished_at FROM sync_runs');
  await expect(syncRows(pool, [])).rejects.toThrow('has no offerings');
  const { api } = await startTestServer(pool);
  expect((await api.get('/health')).body.lastSuccessfulSyncAt).toBe(rows[0].finished_at);
});

it('serves every request while the database connections drop', async ({ pool, databaseUrl }) => {
  await syncRows(pool, [buildRow()]);
  const { proxy, api, getHealth } = await startProxiedServer(databaseUrl);
  const outcomes = new Set<string>();
  async function sendRequestBatch() {
    const responses = await Promise.all(Array.from({ length: 20 }, () => api.get('/offerings')));
    for (const { status, body } of responses) outcomes.add(`${status} ${body[0]?.id}`);
  }

  const firstBatch = sendRequestBatch();
  proxy.setAvailable(false);
  await firstBatch;
  await expect.poll(() => sendRequestBatch().then(getHealth)).toMatchObject({ status: 'degraded' });
  await sendRequestBatch();

  expect([...outcomes]).toEqual(['200 o_101']);
});

it('loads an import made during an outage once the database is back', async ({ pool, databaseUrl }) => {
  const { proxy, getHealth } = await startProxiedServer(databaseUrl);
  proxy.setAvailable(false);
  await expect.poll(getHealth).toMatchObject({ status: 'degraded' });
  await syncRows(pool, [buildRow()]);
  proxy.setAvailable(true);
  await expect.poll(getHealth).toMatchObject({ status: 'ok', offeringCount: 1 });
});
