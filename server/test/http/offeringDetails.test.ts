import { expect } from 'vitest';
import { analysisSchema } from '../../src/schemas/analysis.ts';
import { createModel, SENTENCES } from '../support/analysisModel.ts';
import { buildPeriod, buildRow, syncRows } from '../support/catalogue.ts';
import { it } from '../support/fixtures.ts';
import { startTestServer } from '../support/http.ts';

it.for([
  { query: '', overview: SENTENCES.ko },
  { query: '?language=en', overview: SENTENCES.en },
])('serves the analysis for query $query', async ({ query, overview }, { pool }) => {
  await syncRows(pool, [buildRow({ listingDate: null })], { analysisModel: createModel() });
  const { api } = await startTestServer(pool);
  const { body } = await api.get(`/offerings/o_101/analysis${query}`);
  expect(analysisSchema.strict().parse(body)).toMatchObject({
    offeringId: 'o_101',
    overview,
    modelVersion: 'test-model',
  });
});

it('serves financial periods oldest first', async ({ pool }) => {
  await syncRows(pool, [buildRow({ financialPeriods: [buildPeriod(2026, 6), buildPeriod(2025)] })]);
  const { api } = await startTestServer(pool);
  await api.get('/offerings/o_101/financials').expect(200, [buildPeriod(2025), buildPeriod(2026, 6)]);
});

it('serves an empty array for an offering without financial periods', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  const { api } = await startTestServer(pool);
  await api.get('/offerings/o_101/financials').expect(200, []);
});

it.for(['/offerings/o_101/analysis', '/offerings/o_999/analysis', '/offerings/o_999/financials', '/unknown'])(
  'answers %s with 404',
  async (path, { pool }) => {
    await syncRows(pool, [buildRow()]);
    const { api } = await startTestServer(pool);
    expect((await api.get(path).expect(404)).body.error).toBe('NOT_FOUND');
  },
);
