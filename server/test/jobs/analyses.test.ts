import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import { expect } from 'vitest';
import { MAX_CONCURRENT_GENERATIONS } from '../../src/jobs/updateAnalyses.ts';
import { listAnalyses } from '../../src/repositories/analyses.ts';
import { buildAnswer, createModel, SENTENCES } from '../support/analysisModel.ts';
import { buildRow, getOffering, syncRows } from '../support/catalogue.ts';
import { it } from '../support/fixtures.ts';

const ROW = buildRow({ subStart: '2024-03-04', subEnd: '2024-03-05', listingDate: null });
const OTHER_ROW = { ...ROW, id: 'o_102', name: '마루에너지' };
const PAST_LISTING_DATE = '2024-03-14';

async function listOutdatedFlags(pool: pg.Pool) {
  const { updatedAt } = await getOffering(pool);
  return (await listAnalyses(pool)).map((analysis) => analysis.generatedAt < updatedAt);
}

it('writes a Korean and an English analysis', async ({ pool }) => {
  await syncRows(pool, [ROW], { analysisModel: createModel() });
  const analyses = await listAnalyses(pool);
  expect(Object.fromEntries(analyses.map((analysis) => [analysis.language, analysis.overview]))).toEqual(
    SENTENCES,
  );
});

it.for([{ status: 'withdrawn' }, { listingDate: PAST_LISTING_DATE }])(
  'skips an offering with %j',
  async (fields, { pool }) => {
    await syncRows(pool, [{ ...ROW, ...fields }], { analysisModel: createModel() });
    expect(await listAnalyses(pool)).toEqual([]);
  },
);

it('says that no model is configured', async ({ pool }) => {
  expect(await syncRows(pool, [ROW])).toContain('no model is configured');
});

it.for([
  { fields: {}, expectedRequestCount: 0 },
  { fields: { stockCode: '990101' }, expectedRequestCount: 0 },
  { fields: { finalPrice: 13000 }, expectedRequestCount: 2 },
  { fields: { businessSummary: '진단 시약을 만듭니다.' }, expectedRequestCount: 2 },
])(
  'makes $expectedRequestCount requests after the change $fields',
  async ({ fields, expectedRequestCount }, { pool }) => {
    await syncRows(pool, [ROW], { analysisModel: createModel() });
    const analysisModel = createModel();
    await syncRows(pool, [{ ...ROW, ...fields }], { analysisModel });
    expect(analysisModel.generateAnswer).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

it('does not leave an analysis outdated after a change that it does not depend on', async ({ pool }) => {
  await syncRows(pool, [ROW], { analysisModel: createModel() });
  await syncRows(pool, [{ ...ROW, listingDate: PAST_LISTING_DATE }]);
  expect(await listOutdatedFlags(pool)).toEqual([false, false]);
});

it('does not make a new analysis outdated when updatedAt is ahead of the clock', async ({ pool }) => {
  await syncRows(pool, [ROW]);
  await pool.query("UPDATE offerings SET updated_at = '2090-01-01T00:00:00Z'");
  await syncRows(pool, [ROW], { analysisModel: createModel() });
  expect(await listOutdatedFlags(pool)).toEqual([false, false]);
});

it('keeps the earlier analysis, as outdated, when the new answers are rejected', async ({ pool }) => {
  await syncRows(pool, [ROW], { analysisModel: createModel() });
  const expectedAnalyses = await listAnalyses(pool);
  await syncRows(pool, [{ ...ROW, finalPrice: 13000 }], {
    analysisModel: createModel(async () => '{"overview":'),
  });
  expect(await listAnalyses(pool)).toEqual(expectedAnalyses);
  expect(await listOutdatedFlags(pool)).toEqual([true, true]);
});

it("continues after one offering's failure", async ({ pool }) => {
  const analysisModel = createModel(async ({ facts, language }) => {
    if (facts.name === ROW.name) throw new Error('HTTP 500');
    return buildAnswer(language);
  });
  expect(await syncRows(pool, [ROW, OTHER_ROW], { analysisModel })).toContain(
    'Analysis of o_101 가나바이오 (ko) failed: HTTP 500',
  );
  expect(await listAnalyses(pool)).toMatchObject([{ offeringId: 'o_102' }, { offeringId: 'o_102' }]);
});

it('limits the number of concurrent requests', async ({ pool }) => {
  let activeCount = 0;
  let maxActiveCount = 0;
  const analysisModel = createModel(async ({ language }) => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setTimeout(5);
    activeCount -= 1;
    return buildAnswer(language);
  });
  await syncRows(pool, [ROW, OTHER_ROW], { analysisModel });
  expect(maxActiveCount).toBe(MAX_CONCURRENT_GENERATIONS);
});
