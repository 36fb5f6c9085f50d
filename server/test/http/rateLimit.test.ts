import { expect } from 'vitest';
import { it } from '../support/fixtures.ts';
import { startTestServer } from '../support/http.ts';

const RATE_LIMIT_PER_MINUTE = '1';

it('answers an uncacheable 429 above the limit', async ({ pool }) => {
  const { api } = await startTestServer(pool, { RATE_LIMIT_PER_MINUTE });
  await api.get('/offerings').expect(200);
  const { headers } = await api.get('/offerings').expect(429);
  expect(headers).toMatchObject({ 'retry-after': '60', 'cache-control': 'no-store' });
});

it.for([
  { TRUST_PROXY: '1', expectedStatus: 200 },
  { TRUST_PROXY: '', expectedStatus: 429 },
])(
  'answers a second forwarded address with $expectedStatus when TRUST_PROXY is $TRUST_PROXY',
  async ({ TRUST_PROXY, expectedStatus }, { pool }) => {
    const { api } = await startTestServer(pool, { RATE_LIMIT_PER_MINUTE, TRUST_PROXY });
    await api.get('/offerings').set('X-Forwarded-For', '127.0.0.2').expect(200);
    await api.get('/offerings').set('X-Forwarded-For', '127.0.0.3').expect(expectedStatus);
  },
);

it('does not limit /health', async ({ pool }) => {
  const { api } = await startTestServer(pool, { RATE_LIMIT_PER_MINUTE });
  await api.get('/offerings');
  await api.get('/health').expect(200);
});

it('logs nothing about a served or refused request', async ({ pool }) => {
  const { api, logger } = await startTestServer(pool, { RATE_LIMIT_PER_MINUTE });
  await api.get('/offerings').expect(200);
  await api.get('/offerings').expect(429);
  expect(logger.messages).toEqual([]);
});
