import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, it, onTestFinished } from 'vitest';
import { MAX_SOURCE_BYTES, readSourceText } from '../../src/source/readSourceText.ts';
import { writeSourceFile } from '../support/files.ts';

// 똠 is in CP949 but not in EUC-KR.
const SHEET = 'id,name,market\no_101,똠양푸드,KOSDAQ\n';
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };
const TRUNCATED_GZIP = gzipSync(SHEET).subarray(0, -12);

async function serveSource(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/export?token=secret`;
}

it.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['cp949', false],
])('decodes %s (byte order mark: %s)', async (encoding, addBOM) => {
  expect(await readSourceText(await writeSourceFile(iconv.encode(SHEET, encoding, { addBOM })))).toBe(SHEET);
});

it('decodes Korean text that follows 300 KB of ASCII', async () => {
  const path = await writeSourceFile('o_1,ABC,KOSDAQ\n'.repeat(20_000) + SHEET);
  expect((await readSourceText(path)).slice(-SHEET.length)).toBe(SHEET);
});

it('tells the operator to save a workbook as CSV', async () => {
  const path = await writeSourceFile(zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') }));
  await expect(readSourceText(path)).rejects.toThrow('save the sheet as CSV');
});

it('refuses a file above the size limit', async () => {
  const path = await writeSourceFile('a'.repeat(MAX_SOURCE_BYTES + 1));
  await expect(readSourceText(path)).rejects.toThrow('exceeds the size limit of 10 MB');
});

it('downloads a URL', async () => {
  expect(await readSourceText(await serveSource((_request, response) => response.end(SHEET)))).toBe(SHEET);
});

it('decompresses a gzip download', async () => {
  const url = await serveSource((_request, response) =>
    response.writeHead(200, GZIP_HEADERS).end(gzipSync(SHEET)),
  );
  expect(await readSourceText(url)).toBe(SHEET);
});

it('reports an HTTP error without the URL', async () => {
  const url = await serveSource((_request, response) => response.writeHead(403).end());
  await expect(readSourceText(url)).rejects.toThrow(/^Cannot read CATALOGUE_SOURCE: HTTP status 403$/);
});

it('rejects a download that ends early', async () => {
  const url = await serveSource((_request, response) => response.write(SHEET, () => response.destroy()));
  await expect(readSourceText(url)).rejects.toThrow('Cannot read CATALOGUE_SOURCE');
});

it.each<[string, RequestListener]>([
  ['sends nothing', () => undefined],
  ['stalls in the body', (_request, response) => response.write(SHEET)],
  [
    'stalls in a gzip body',
    (_request, response) => response.writeHead(200, GZIP_HEADERS).write(TRUNCATED_GZIP),
  ],
])('times out when the server %s', async (_description, listener) => {
  await expect(readSourceText(await serveSource(listener), 200)).rejects.toThrow(
    /^Cannot read CATALOGUE_SOURCE: timeout after 200 ms$/,
  );
});

it('rejects a complete response whose gzip stream is truncated', async () => {
  const url = await serveSource((_request, response) =>
    response.writeHead(200, GZIP_HEADERS).end(TRUNCATED_GZIP),
  );
  await expect(readSourceText(url)).rejects.toThrow('Cannot read CATALOGUE_SOURCE');
});

it('applies the size limit to a download after decompression', async () => {
  const body = gzipSync('a'.repeat(MAX_SOURCE_BYTES + 1));
  const url = await serveSource((_request, response) => response.writeHead(200, GZIP_HEADERS).end(body));
  await expect(readSourceText(url)).rejects.toThrow('exceeds the size limit of 10 MB');
});
