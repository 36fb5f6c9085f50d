import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { decodeText } from '../lib/decodeText.ts';
import { assertSizeWithinLimit, BYTES_PER_MEGABYTE } from '../lib/sizeLimit.ts';
import { extractFilingFacts } from './extractFilingFacts.ts';
import type { Filing } from './filing.ts';
import { isInitialOffering } from './isInitialOffering.ts';
import { parseFilingDocument } from './parseFilingDocument.ts';
import { unzipDocument } from './unzipDocument.ts';

/** Applies to the file and to the decompressed document. */
export const MAX_FILING_BYTES = 20 * BYTES_PER_MEGABYTE;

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

/** Reads a DART document, alone or in its ZIP. Throws an Error whose message names the cause. */
export async function readFilingFile(path: string): Promise<Filing> {
  const { receiptNumber, filingDate } = parseFileName(basename(path));
  assertSizeWithinLimit('file', (await stat(path)).size, MAX_FILING_BYTES);
  const content = await readFile(path);
  const bytes = /\.zip$/i.test(path)
    ? unzipDocument(content, `${receiptNumber}.xml`, MAX_FILING_BYTES)
    : content;
  const xml = decodeText(bytes);
  if (xml === null) throw new Error('document is binary, not XML text');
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
