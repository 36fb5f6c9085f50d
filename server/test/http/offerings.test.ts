import { expect } from 'vitest';
import { offeringSchema } from '../../src/schemas/offering.ts';
import { buildRow, getOffering, syncRows } from '../support/catalogue.ts';
import { it } from '../support/fixtures.ts';
import { startTestServer } from '../support/http.ts';

it('serves exactly the fields of the contract', async ({ pool }) => {
  await syncRows(pool, [buildRow({ businessSummary: '진단 시약을 만듭니다.' })]);
  const { api } = await startTestServer(pool);
  const { body } = await api.get('/offerings');
  expect(offeringSchema.strict().array().parse(body)).toMatchObject([
    buildRow({ status: 'active', aliases: [] }),
  ]);
});

it('treats updatedSince as exclusive', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await syncRows(pool, [buildRow(), buildRow({ id: 'o_102' })]);
  const { api } = await startTestServer(pool);
  const { body } = await api.get('/offerings').query({ updatedSince: (await getOffering(pool)).updatedAt });
  expect(body).toMatchObject([{ id: 'o_102' }]);
});

it.for([
  { updatedSince: '2026-09-02T09:59:59.999+09:00', expectedCount: 1 },
  { updatedSince: '2026-09-02T10:00:00+09:00', expectedCount: 0 },
])('compares updatedSince $updatedSince as an instant', async ({ updatedSince, expectedCount }, { pool }) => {
  await syncRows(pool, [buildRow()]);
  await pool.query("UPDATE offerings SET updated_at = '2026-09-02T01:00:00Z'");
  const { api } = await startTestServer(pool);
  expect((await api.get('/offerings').query({ updatedSince })).body).toHaveLength(expectedCount);
});

it('delivers an import to a client that synced while it was running', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  const { api } = await startTestServer(pool);
  let updatedSince = '';
  const readSource = async () => {
    updatedSince = (await api.get('/offerings')).body[0].updatedAt;
    return JSON.stringify([buildRow({ finalPrice: 13000 })]);
  };
  await syncRows(pool, [], { readSource });
  await expect
    .poll(async () => (await api.get('/offerings').query({ updatedSince })).body)
    .toMatchObject([{ finalPrice: 13000 }]);
});

it.for([
  { acceptEncoding: 'gzip, br', expectedEncoding: 'gzip' },
  { acceptEncoding: 'identity', expectedEncoding: undefined },
])(
  'answers Accept-Encoding $acceptEncoding with $expectedEncoding',
  async ({ acceptEncoding, expectedEncoding }, { pool }) => {
    const { api } = await startTestServer(pool);
    const response = await api.get('/offerings').set('Accept-Encoding', acceptEncoding).expect(200, []);
    expect(response.get('Content-Encoding')).toBe(expectedEncoding);
  },
);

it('lets a proxy cache the catalogue', async ({ pool }) => {
  const { api } = await startTestServer(pool);
  expect((await api.get('/offerings')).headers).toMatchObject({
    'cache-control': 'public, max-age=20',
    vary: 'Accept-Encoding',
  });
});

it.for([{}, { 'Cache-Control': 'no-cache' }])(
  'answers 304 to the current ETag with headers %j',
  async (headers, { pool }) => {
    const { api } = await startTestServer(pool);
    const first = await api.get('/offerings');
    const second = await api.get('/offerings').set({ ...headers, 'If-None-Match': first.get('ETag')! });
    expect([second.status, second.get('Catalogue-Id')]).toEqual([304, first.get('Catalogue-Id')]);
  },
);

it('changes Catalogue-Id and ETag when the catalogue is recreated with equal content', async ({ pool }) => {
  const { api } = await startTestServer(pool);
  const first = await api.get('/offerings');
  await pool.query('UPDATE catalogue SET id = DEFAULT');
  await expect
    .poll(async () => (await api.get('/offerings')).get('Catalogue-Id'))
    .not.toBe(first.get('Catalogue-Id'));
  await api.get('/offerings').set('If-None-Match', first.get('ETag')!).expect(200);
});

it('exposes Catalogue-Id to a browser', async ({ pool }) => {
  const { api } = await startTestServer(pool);
  expect((await api.get('/offerings')).get('Access-Control-Expose-Headers')).toContain('Catalogue-Id');
});

it.for([
  { path: '/offerings?updatedSince=yesterday', parameter: 'updatedSince' },
  { path: '/offerings?updatedSince=2026-02-30T00:00:00Z', parameter: 'updatedSince' },
  { path: '/offerings/o_101/analysis?language=fr', parameter: 'language' },
  { path: '/offerings/%E0/financials', parameter: 'id' },
])('answers $path with a 400 that names $parameter', async ({ path, parameter }, { pool }) => {
  const { api } = await startTestServer(pool);
  const { body } = await api.get(path).expect(400);
  expect(body).toEqual({ error: 'INVALID_PARAMETER', message: expect.stringMatching(`^${parameter}: `) });
});
