import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { z } from 'zod';
import { extractFilingFacts } from './extractFilingFacts.ts';
import type { Filing } from './filing.ts';
import { isInitialOffering } from './isInitialOffering.ts';
import { parseFilingDocument } from './parseFilingDocument.ts';

/** Applies to the file and to the decompressed document. */
export const MAX_FILING_BYTES = 20_000_000;

// Browsers append " (1)", "(1)" or "-1" to the name of a repeated download.
const FILE_NAME = /^(\d{14})(?: ?\(\d+\)|-\d+)*\.(?:xml|zip)$/i;

function parseFileName(fileName: string): Pick<Filing, 'receiptNumber' | 'filingDate'> {
  const receiptNumber = FILE_NAME.exec(fileName)?.[1];
  if (!receiptNumber) {
    throw new Error(`file name "${fileName}" is not a 14-digit receipt number followed by .xml or .zip`);
  }
  const filingDate = `${receiptNumber.slice(0, 4)}-${receiptNumber.slice(4, 6)}-${receiptNumber.slice(6, 8)}`;
  if (!z.iso.date().safeParse(filingDate).success) {
    throw new Error(`receipt number ${receiptNumber} does not start with a valid date`);
  }
  return { receiptNumber, filingDate };
}

function assertSizeWithinLimit(subject: string, byteCount: number): void {
  if (byteCount > MAX_FILING_BYTES) {
    throw new Error(`${subject} (${byteCount} bytes) exceeds the size limit of ${MAX_FILING_BYTES} bytes`);
  }
}

// fflate neither verifies nor exposes the CRC-32 that the archive's headers store for an entry.
function containsChecksum(archive: Buffer, entry: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(entry));
  return archive.includes(checksum);
}

/** Decompresses the main document only; attachments such as audit reports have other names. */
function unzipDocument(archive: Buffer, documentFileName: string): Buffer {
  let documentByteCount = 0;
  const selectEntry = (entry: UnzipFileInfo): boolean => {
    if (basename(entry.name).toLowerCase() !== documentFileName) return false;
    documentByteCount = entry.originalSize;
    return documentByteCount <= MAX_FILING_BYTES;
  };

  let document: Uint8Array | undefined;
  try {
    [document] = Object.values(unzipSync(archive, { filter: selectEntry }));
  } catch (error) {
    throw new Error('ZIP archive is damaged; download it again', { cause: error });
  }
  assertSizeWithinLimit('decompressed document', documentByteCount);
  if (!document) throw new Error(`ZIP archive has no entry named ${documentFileName}`);
  if (!containsChecksum(archive, document)) {
    throw new Error('ZIP archive is damaged (CRC-32 mismatch); download it again');
  }
  return Buffer.from(document);
}

/** Reads a DART document, alone or in its ZIP. Throws an Error whose message names the cause. */
export async function readFilingFile(path: string): Promise<Filing> {
  const { receiptNumber, filingDate } = parseFileName(basename(path));
  assertSizeWithinLimit('file', (await stat(path)).size);
  const content = await readFile(path);
  const bytes = /\.zip$/i.test(path) ? unzipDocument(content, `${receiptNumber}.xml`) : content;
  const { encoding, mimeType } = detect(bytes, { detectEncodings: ['utf-8', 'utf-16', 'cp949'] });
  if (!encoding) throw new Error(`document is ${mimeType}, not XML text`);
  const xml = iconv.decode(bytes, encoding);
  // A truncated amendment could end between an old value and its correction.
  if (!xml.includes('</DOCUMENT>')) {
    throw new Error('</DOCUMENT> is missing: the file is truncated or not a DART document');
  }

  const document = parseFilingDocument(xml);
  if (!document.corpCode || !/^\d{8}$/.test(document.corpCode)) {
    throw new Error('document has no 8-digit corpCode in <COMPANY-NAME AREGCIK>');
  }
  if (!/[가-힣]/.test(document.compactText)) {
    throw new Error('document has no Korean text: its encoding is damaged; download it again');
  }
  return {
    receiptNumber,
    filingDate,
    corpCode: document.corpCode,
    isInitialOffering: isInitialOffering(document),
    facts: extractFilingFacts(document),
  };
}
