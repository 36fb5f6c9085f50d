import { writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { listAnalyses } from '../../src/repositories/analyses.ts';
import { listOfferings } from '../../src/repositories/offerings.ts';
import { respondWithContent, startFakeChatServer } from '../analysis/fakeChatServer.ts';
import { buildAnswer } from '../support/analysisModel.ts';
import { buildRow, getOffering, listRunStatuses, syncRows } from '../support/catalogue.ts';
import { writeSourceFile } from '../support/files.ts';
import { it } from '../support/fixtures.ts';
import { startProcess } from '../support/processes.ts';

const SYNC_ENTRY = 'src/commands/sync.ts';
const CHANGED_ROW = buildRow({ finalPrice: 13000 });

async function buildEnvironment(databaseUrl: string, rows: object[]) {
  return { DATABASE_URL: databaseUrl, CATALOGUE_SOURCE: await writeSourceFile(JSON.stringify(rows)) };
}

it('exits with status 1 and the report for an invalid source', async ({ pool, databaseUrl }) => {
  const environment = await buildEnvironment(databaseUrl, [buildRow({ market: 'NYSE' })]);
  expect(await startProcess([SYNC_ENTRY], environment).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('row 1, column market, value "NYSE"'),
  });
  expect(await listRunStatuses(pool)).toEqual(['failed']);
});

it.for([
  { description: 'an argument', flags: ['--dry-run'], npmEnvironment: {} },
  { description: 'an npm option', flags: [], npmEnvironment: { npm_config_dry_run: 'true' } },
])(
  'only prints the changes when --dry-run is $description',
  async ({ flags, npmEnvironment }, { pool, databaseUrl }) => {
    await syncRows(pool, [buildRow()]);
    const environment = { ...(await buildEnvironment(databaseUrl, [CHANGED_ROW])), ...npmEnvironment };
    const { output } = await startProcess([SYNC_ENTRY, ...flags], environment).result;
    expect(output).toContain('Update o_101 가나바이오: finalPrice 12000 → 13000');
    expect((await getOffering(pool)).finalPrice).toBe(12000);
  },
);

it('generates analyses through the configured endpoint', async ({ pool, databaseUrl }) => {
  const { baseUrl } = await startFakeChatServer([respondWithContent(buildAnswer('ko'))]);
  const environment = await buildEnvironment(databaseUrl, [buildRow({ listingDate: null })]);
  await startProcess([SYNC_ENTRY], {
    ...environment,
    ANALYSIS_BASE_URL: baseUrl,
    ANALYSIS_MODEL: 'local-model',
  }).result;
  expect(await listAnalyses(pool)).toContainEqual(
    expect.objectContaining({ language: 'ko', modelVersion: 'local-model' }),
  );
});

it('loses nothing when killed between writing the offerings and committing', async ({
  pool,
  databaseUrl,
}) => {
  await syncRows(pool, [buildRow()]);
  const expectedOfferings = await listOfferings(pool);
  const listWaitEvents = async () =>
    (
      await pool.query(
        "SELECT wait_event_type FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sync'",
      )
    ).rows;

  // The import writes filing_files after offerings, so this lock suspends it inside its transaction.
  const lockClient = await pool.connect();
  try {
    await lockClient.query('BEGIN; LOCK filing_files IN SHARE MODE');
    const environment = await buildEnvironment(databaseUrl, [CHANGED_ROW]);
    const { child, result } = startProcess([SYNC_ENTRY], { ...environment, PGAPPNAME: 'sync' });
    await expect.poll(listWaitEvents).toEqual([{ wait_event_type: 'Lock' }]);
    child.kill('SIGKILL');
    await result;
  } finally {
    lockClient.release(true);
  }
  await expect.poll(listWaitEvents).toEqual([]);

  expect(await listOfferings(pool)).toEqual(expectedOfferings);
  await syncRows(pool, [CHANGED_ROW]);
  expect(await listRunStatuses(pool)).toEqual(['succeeded', 'interrupted', 'succeeded']);
});

it('keeps the worker on its schedule after a failed run', async ({ pool, databaseUrl }) => {
  const environment = await buildEnvironment(databaseUrl, []);
  const { child, result } = startProcess(['src/commands/worker.ts'], {
    ...environment,
    SYNC_SCHEDULE: '* * * * * *',
  });
  await expect.poll(() => listRunStatuses(pool)).toContain('failed');
  await writeFile(environment.CATALOGUE_SOURCE, JSON.stringify([buildRow()]));
  await expect.poll(() => listRunStatuses(pool)).toContain('succeeded');
  child.kill('SIGTERM');
  expect((await result).exitCode).toBe(0);
});
