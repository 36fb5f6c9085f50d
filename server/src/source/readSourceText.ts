import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import axios from 'axios';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { getErrorMessage } from '../lib/errors.ts';
import { isHttpUrl } from '../lib/settings.ts';

const MAX_SOURCE_MEGABYTES = 10;
export const MAX_SOURCE_BYTES = MAX_SOURCE_MEGABYTES * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 30_000;

async function openSource(location: string): Promise<AsyncIterable<Buffer>> {
  if (!isHttpUrl(location)) return createReadStream(location);
  const response = await axios.get<Readable>(location, {
    responseType: 'stream',
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    validateStatus: null,
  });
  if (response.status === 200) return response.data;
  response.data.destroy();
  throw new Error(`HTTP status ${response.status}`);
}

async function readSourceBytes(location: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of await openSource(location)) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_BYTES)
      throw new Error(`it is larger than the limit of ${MAX_SOURCE_MEGABYTES} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads a path or URL. Errors omit the URL, which can contain an access token. */
export async function readSourceText(location: string): Promise<string> {
  try {
    const bytes = await readSourceBytes(location);
    const { encoding, mimeType } = detect(bytes, { detectEncodings: ['ascii', 'utf-8', 'utf-16', 'cp949'] });
    if (!encoding) throw new Error(`it is ${mimeType}, not UTF-8 or CP949 text; save the sheet as CSV`);
    return iconv.decode(bytes, encoding);
  } catch (error) {
    const reason = axios.isCancel(error) ? `timeout after ${DOWNLOAD_TIMEOUT_MS} ms` : getErrorMessage(error);
    throw new Error(`Cannot read CATALOGUE_SOURCE: ${reason}`, { cause: error });
  }
}
