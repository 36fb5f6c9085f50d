import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import axios from 'axios';
import { decodeText } from '../lib/decodeText.ts';
import { getErrorMessage } from '../lib/errors.ts';
import { isHttpUrl } from '../lib/settings.ts';
import { assertSizeWithinLimit, BYTES_PER_MEGABYTE } from '../lib/sizeLimit.ts';

export const MAX_SOURCE_BYTES = 10 * BYTES_PER_MEGABYTE;
const DOWNLOAD_TIMEOUT_MS = 30_000;

async function openSource(location: string, downloadTimeoutMs: number): Promise<AsyncIterable<Buffer>> {
  if (!isHttpUrl(location)) return createReadStream(location);
  const response = await axios.get<Readable>(location, {
    responseType: 'stream',
    headers: { 'Accept-Encoding': 'gzip' },
    // axios would return the start of a truncated gzip stream without an error.
    decompress: false,
    signal: AbortSignal.timeout(downloadTimeoutMs),
    validateStatus: null,
  });
  if (response.status !== 200) {
    response.data.destroy();
    throw new Error(`HTTP status ${response.status}`);
  }
  if (response.headers['content-encoding'] !== 'gzip') return response.data;
  // An error also destroys the returned stream, so its reader receives it.
  return pipeline(response.data, createGunzip(), () => {});
}

async function readSourceBytes(location: string, downloadTimeoutMs: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of await openSource(location, downloadTimeoutMs)) {
    byteCount += chunk.length;
    assertSizeWithinLimit('content', byteCount, MAX_SOURCE_BYTES);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads a path or URL. Errors omit the URL, which can contain an access token. */
export async function readSourceText(
  location: string,
  downloadTimeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<string> {
  try {
    const text = decodeText(await readSourceBytes(location, downloadTimeoutMs));
    if (text === null) throw new Error('content is binary, such as an Excel workbook; save the sheet as CSV');
    return text;
  } catch (error) {
    const reason = axios.isCancel(error) ? `timeout after ${downloadTimeoutMs} ms` : getErrorMessage(error);
    throw new Error(`Cannot read CATALOGUE_SOURCE: ${reason}`, { cause: error });
  }
}
