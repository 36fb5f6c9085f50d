import { REQUEST_TIMEOUT_MS } from '@/lib/api/catalogueApi';
import { buildOffering } from '../../test/buildOffering';
import { buildAllocation, NOW } from '../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../test/createTestDevice';
import { SYNC_THROTTLE_MS, syncCatalogue } from './syncCatalogue';

const LATER_TIMESTAMP = '2026-09-02T01:00:00.001Z';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function startApp(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const context = device.startProcess();

  async function runSync() {
    const outcome = syncCatalogue(context).catch(() => 'failed');
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    return Promise.race([outcome, 'pending']);
  }

  return {
    ...device,
    context,
    runSync,
    readOfferings: async () => (await context.catalogueStore.read()).offerings,
  };
}

it.each([
  [SYNC_THROTTLE_MS - 1, 'throttled'],
  [SYNC_THROTTLE_MS, 'synced'],
  [-60_000, 'synced'],
])('%d ms after a sync, the next one is %s', async (elapsedMs, expectedOutcome) => {
  const { runSync } = startApp();
  await runSync();

  jest.setSystemTime(NOW.getTime() + elapsedMs);

  expect(await runSync()).toBe(expectedOutcome);
});

it('does not start the throttle after a failure', async () => {
  const { server, runSync } = startApp();
  server.fault = 'refused';
  await runSync();

  server.fault = null;

  expect(await runSync()).toBe('synced');
});

it.each([
  ['no answer', 'unresponsive'],
  ['a refused connection', 'refused'],
  ['status 503', { status: 503, body: '' }],
  ['status 429', { status: 429, body: '' }],
  ['HTML', { status: 200, body: '<html>Sign in to the Wi-Fi</html>' }],
  ['truncated JSON', { status: 200, body: JSON.stringify([buildOffering()]).slice(0, -20) }],
] as const)('fails within the timeout and keeps the cache on %s', async (_description, fault) => {
  const { server, runSync, readOfferings } = startApp();
  server.fault = fault;

  expect(await runSync()).toBe('failed');
  expect(await readOfferings()).toEqual([buildOffering()]);
});

it.each([
  [503, 3],
  [429, 1],
])('on status %d sends %d requests', async (status, expectedRequestCount) => {
  const { server, runSync } = startApp();
  server.fault = { status, body: '' };

  await runSync();

  expect(server.requests).toHaveLength(expectedRequestCount);
});

it('ignores unknown extra fields', async () => {
  const { server, runSync, readOfferings } = startApp({ isFreshInstall: true });
  server.fault = { status: 200, body: JSON.stringify([{ ...buildOffering(), futureField: 1 }]) };

  await runSync();

  expect(await readOfferings()).toEqual([buildOffering()]);
});

it("receives an update although the phone's clock is years ahead", async () => {
  const { server, runSync, readOfferings } = startApp();
  jest.setSystemTime(new Date('2031-01-01'));
  await runSync();
  server.offerings = [buildOffering({ id: 'o_102', updatedAt: LATER_TIMESTAMP })];

  await jest.advanceTimersByTimeAsync(SYNC_THROTTLE_MS);
  await runSync();

  expect(await readOfferings()).toMatchObject([{ id: 'o_101' }, { id: 'o_102' }]);
});

it('replaces the cache when the server has another catalogue', async () => {
  const { server, runSync, readOfferings } = startApp();
  server.catalogueId = 'catalogue-2';
  server.offerings = [buildOffering({ id: 'o_other', updatedAt: '2020-01-01T00:00:00.000Z' })];

  await runSync();

  expect(await readOfferings()).toMatchObject([{ id: 'o_other' }]);
});

it('stores brokerages under their canonical names', async () => {
  const offerings = [buildOffering({ brokerages: ['하나금융투자', '하나증권'] })];
  const { runSync, readOfferings } = startApp({ isFreshInstall: true, offerings });

  await runSync();

  expect(await readOfferings()).toMatchObject([{ brokerages: ['하나증권'] }]);
});

it('sends one request for overlapping syncs', async () => {
  const { server, context } = startApp();

  await Promise.all([syncCatalogue(context), syncCatalogue(context)]);

  expect(server.requests).toHaveLength(1);
});

it('schedules alerts from the background task when the listing date arrives', async () => {
  const { server, backgroundScheduler, alertScheduler } = startApp({
    offerings: [buildOffering({ listingDate: null })],
    allocations: [buildAllocation()],
  });
  server.offerings = [buildOffering({ updatedAt: LATER_TIMESTAMP })];

  await backgroundScheduler.runTask();

  expect(alertScheduler.listAlerts()).toHaveLength(3);
});
