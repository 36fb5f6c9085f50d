import type pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import {
  checkDatabaseExists,
  createDisposableDatabase,
  dropDatabase,
  getDatabaseName,
} from '../../dev/databaseAdministration.ts';
import { dropDevelopmentDatabase, loadDevelopmentCatalogue } from '../../dev/developmentDatabase.ts';
import { parseSettings } from '../../src/lib/settings.ts';
import { getCatalogueState } from '../../src/repositories/catalogue.ts';
import { listOfferings } from '../../src/repositories/offerings.ts';
import { buildRow, createRecordingLogger, syncRows } from '../support/catalogue.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { writeSourceFile } from '../support/files.ts';
import { generateDatabaseUrl, it } from '../support/fixtures.ts';
import { startProcess, waitForPort } from '../support/processes.ts';

const SOURCE_TEXT = JSON.stringify([buildRow({ id: 'o_source' })]);

async function loadCatalogue(pool: pg.Pool, CATALOGUE_SOURCE?: string) {
  const settings = parseSettings({ DATABASE_URL: pool.options.connectionString, CATALOGUE_SOURCE });
  await loadDevelopmentCatalogue(pool, settings, createRecordingLogger());
  return {
    id: (await getCatalogueState(pool)).id,
    offeringIds: (await listOfferings(pool)).map((offering) => offering.id),
  };
}

function reserveDatabaseUrl() {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

it('creates its database and serves a sample analysis from the fake model', async () => {
  const port = await waitForPort(
    startProcess(['dev/index.ts'], { DATABASE_URL: reserveDatabaseUrl(), PORT: '0' }),
  );
  const response = await fetch(`http://127.0.0.1:${port}/offerings/o_101/analysis`);
  expect(await response.json()).toMatchObject({ modelVersion: expect.stringContaining('fake') });
});

it('prints one line when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(generateDatabaseUrl());
  proxy.setAvailable(false);
  expect(await startProcess(['dev/index.ts'], { DATABASE_URL: proxy.url, PORT: '0' }).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^.*Start PostgreSQL, or set DATABASE_URL.*\n$/),
  });
});

it('keeps the catalogue id across restarts', async ({ pool }) => {
  const expectedCatalogue = await loadCatalogue(pool);
  expect(await loadCatalogue(pool)).toEqual(expectedCatalogue);
});

it('replaces the sample with CATALOGUE_SOURCE under a new catalogue id', async ({ pool }) => {
  const sample = await loadCatalogue(pool);
  const source = await loadCatalogue(pool, await writeSourceFile(SOURCE_TEXT));
  expect(source.offeringIds).toEqual(['o_source']);
  expect(source.id).not.toBe(sample.id);
});

it('replaces CATALOGUE_SOURCE with the sample', async ({ pool }) => {
  await loadCatalogue(pool, await writeSourceFile(SOURCE_TEXT));
  expect((await loadCatalogue(pool)).offeringIds).not.toContain('o_source');
});

it('refuses to load into a production catalogue', async ({ pool }) => {
  await syncRows(pool, [buildRow({ id: 'o_production' })]);
  await expect(loadCatalogue(pool)).rejects.toThrow('a production command imported');
  expect(await listOfferings(pool)).toMatchObject([{ id: 'o_production' }]);
});

it('drops a database that it created', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDisposableDatabase(databaseUrl);
  await dropDevelopmentDatabase(databaseUrl);
  expect(await checkDatabaseExists(databaseUrl)).toBe(false);
});

it('refuses to drop a production catalogue', async ({ pool, databaseUrl }) => {
  await syncRows(pool, [buildRow()]);
  await expect(dropDevelopmentDatabase(databaseUrl)).rejects.toThrow('a production command imported');
});

it('refuses to drop a database that it did not create', async ({ pool }) => {
  const databaseUrl = reserveDatabaseUrl();
  await pool.query(`CREATE DATABASE ${getDatabaseName(databaseUrl)}`);
  await expect(dropDevelopmentDatabase(databaseUrl)).rejects.toThrow('did not create');
});
