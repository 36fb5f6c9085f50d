import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { buildRow, syncRows } from '../support/catalogue.ts';
import { it } from '../support/fixtures.ts';
import { startProcess, waitForPort } from '../support/processes.ts';

it.for(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'serves unshifted dates in time zone %s',
  async (TZ, { pool, databaseUrl }) => {
    await syncRows(pool, [buildRow()]);
    const port = await waitForPort(
      startProcess(['src/index.ts'], { DATABASE_URL: databaseUrl, PORT: '0', TZ }),
    );
    expect(await (await fetch(`http://127.0.0.1:${port}/offerings`)).json()).toMatchObject([buildRow()]);
  },
);

it('answers a request in progress before it exits on SIGTERM', async ({ pool, databaseUrl }) => {
  await syncRows(pool, [buildRow()]);
  const server = startProcess(['src/index.ts'], { DATABASE_URL: databaseUrl, PORT: '0' });
  const port = await waitForPort(server);
  const socket = net.connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.write('GET /offerings HTTP/1.1\r\nHost: localhost\r\n');
  // A later request's response shows that the server has read the incomplete one.
  await fetch(`http://127.0.0.1:${port}/health`);

  server.child.kill('SIGTERM');
  await expect.poll(server.getOutput).toContain('Shutting down');
  socket.write('\r\n');

  expect(await text(socket)).toContain('가나바이오');
  expect((await server.result).exitCode).toBe(0);
});

it('names the migration command when the schema is missing', async ({ pool, databaseUrl }) => {
  await pool.query('DROP TABLE catalogue');
  const { result } = startProcess(['src/index.ts'], { DATABASE_URL: databaseUrl, PORT: '0' });
  expect(await result).toEqual({ exitCode: 1, output: expect.stringContaining('npm run db:migrate') });
});
