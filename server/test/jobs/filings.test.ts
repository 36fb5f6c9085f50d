import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import {
  buildFilingXml,
  buildParticipationTable,
  CONFIRMED_TERMS_TITLE,
  CORP_CODE,
  FINAL_PRICE_PARAGRAPH,
} from '../filings/filingFixtures.ts';
import { buildRow, getOffering, syncRows } from '../support/catalogue.ts';
import { createTemporaryDirectory } from '../support/files.ts';
import { it } from '../support/fixtures.ts';

const FILE_NAME = '20260828000001.xml';
const ROW = buildRow({ corpCode: CORP_CODE, finalPrice: null, competitionRate: null });

function buildConfirmedTerms(competitionRate = '812.40') {
  return buildFilingXml(
    CONFIRMED_TERMS_TITLE,
    FINAL_PRICE_PARAGRAPH,
    buildParticipationTable(competitionRate),
  );
}

async function createFilingOptions(otherFiles: Record<string, string> = {}) {
  return {
    filingsDirectory: await createTemporaryDirectory({ [FILE_NAME]: buildConfirmedTerms(), ...otherFiles }),
  };
}

it('fills empty cells from a filing', async ({ pool }) => {
  await syncRows(pool, [ROW], await createFilingOptions());
  expect(await getOffering(pool)).toMatchObject({ finalPrice: 12000, competitionRate: 812.4 });
});

it("prefers the source's value and reports the disagreement", async ({ pool }) => {
  const log = await syncRows(pool, [{ ...ROW, finalPrice: 11000 }], await createFilingOptions());
  expect((await getOffering(pool)).finalPrice).toBe(11000);
  expect(log).toContain('o_101 가나바이오: finalPrice is 11000 in the source and 12000 in the filings');
});

it('does not parse an unchanged file again', async ({ pool }) => {
  const options = await createFilingOptions();
  expect(await syncRows(pool, [ROW], options)).toContain('1 filings parsed');
  expect(await syncRows(pool, [ROW], options)).toContain('0 filings parsed');
});

it('keeps updatedAt on a repeated run', async ({ pool }) => {
  const options = await createFilingOptions();
  await syncRows(pool, [ROW], options);
  const expectedOffering = await getOffering(pool);
  await syncRows(pool, [ROW], options);
  expect(await getOffering(pool)).toEqual(expectedOffering);
});

it("keeps updatedAt when the operator types the filing's value", async ({ pool }) => {
  const options = await createFilingOptions();
  await syncRows(pool, [ROW], options);
  const { updatedAt } = await getOffering(pool);
  await syncRows(pool, [{ ...ROW, finalPrice: 12000 }], options);
  expect(await getOffering(pool)).toMatchObject({ updatedAt, sourceRow: { finalPrice: 12000 } });
});

it('parses a file again after it changed', async ({ pool }) => {
  const options = await createFilingOptions();
  await syncRows(pool, [ROW], options);
  await writeFile(join(options.filingsDirectory, FILE_NAME), buildConfirmedTerms('1,024.50'));
  await syncRows(pool, [ROW], options);
  expect((await getOffering(pool)).competitionRate).toBe(1024.5);
});

it('keeps the facts of a file that was removed', async ({ pool }) => {
  const options = await createFilingOptions();
  await syncRows(pool, [ROW], options);
  await rm(join(options.filingsDirectory, FILE_NAME));
  await syncRows(pool, [ROW], options);
  expect((await getOffering(pool)).finalPrice).toBe(12000);
});

it('reports an unreadable file and reads the others', async ({ pool }) => {
  const log = await syncRows(pool, [ROW], await createFilingOptions({ '20260827000001.zip': 'not a ZIP' }));
  expect(log).toContain('Filing 20260827000001.zip was skipped: ZIP archive is damaged');
  expect((await getOffering(pool)).finalPrice).toBe(12000);
});

it('fails when the directory does not exist', async ({ pool }) => {
  const filingsDirectory = join(await createTemporaryDirectory({}), 'missing');
  await expect(syncRows(pool, [ROW], { filingsDirectory })).rejects.toThrow('Cannot read FILINGS_DIRECTORY');
});
