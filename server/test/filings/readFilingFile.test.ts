import { join } from 'node:path';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { MAX_FILING_BYTES, readFilingFile } from '../../src/filings/readFilingFile.ts';
import { createTemporaryDirectory } from '../support/files.ts';
import {
  buildFilingXml,
  buildParticipationTable,
  CONFIRMED_TERMS_TITLE,
  CORP_CODE,
  FINAL_PRICE_PARAGRAPH,
} from './filingFixtures.ts';

const XML_NAME = '20260828000123.xml';
const ZIP_NAME = '20260828000123.zip';
const xml = buildFilingXml(CONFIRMED_TERMS_TITLE, buildParticipationTable(), FINAL_PRICE_PARAGRAPH);
const archive = zipSync({
  '20260828000123_00760.xml': Buffer.from(buildFilingXml()),
  [XML_NAME]: Buffer.from(xml),
});
const expectedFiling = {
  receiptNumber: '20260828000123',
  filingDate: '2026-08-28',
  corpCode: CORP_CODE,
  isInitialOffering: true,
  facts: {
    finalPrice: 12_000,
    competitionRate: 812.4,
    lockupRate: null,
    businessSummary: null,
    financialPeriods: [],
  },
};

async function saveAndReadFiling(fileName: string, content: string | Uint8Array) {
  const directory = await createTemporaryDirectory({ [fileName]: content });
  return readFilingFile(join(directory, fileName));
}

describe('readFilingFile', () => {
  it.each([XML_NAME, '20260828000123.XML', '20260828000123 (1).xml', '20260828000123-2.xml'])(
    'reads %s',
    async (fileName) => {
      expect(await saveAndReadFiling(fileName, xml)).toEqual(expectedFiling);
    },
  );

  it.each([ZIP_NAME, '20260828000123(1).ZIP'])('reads the main document of %s', async (fileName) => {
    expect(await saveAndReadFiling(fileName, archive)).toEqual(expectedFiling);
  });

  it('reads a CP949 file that declares UTF-8', async () => {
    expect(await saveAndReadFiling(XML_NAME, iconv.encode(xml, 'cp949'))).toEqual(expectedFiling);
  });

  it('reads a file with a byte order mark', async () => {
    expect(await saveAndReadFiling(XML_NAME, `\uFEFF${xml}`)).toEqual(expectedFiling);
  });

  it.each([
    ['a name without a receipt number', 'filing.xml', xml, '14-digit receipt number'],
    ['a receipt number without a date', '20260231000123.xml', xml, 'valid date'],
    ['a truncated ZIP', ZIP_NAME, archive.slice(0, 200), 'ZIP archive is damaged'],
    ['the ZIP of another filing', '20260828000999.zip', archive, 'no entry named 20260828000999.xml'],
    ['a truncated document', XML_NAME, xml.slice(0, -100), 'truncated'],
    ['a document without a corpCode', XML_NAME, xml.replace(CORP_CODE, ''), 'corpCode'],
    ['undecodable text', XML_NAME, xml.replace(/[가-힣]/g, '?'), 'encoding'],
  ])('rejects %s', async (_description, fileName, content, expectedMessage) => {
    await expect(saveAndReadFiling(fileName, content)).rejects.toThrow(expectedMessage);
  });

  it('rejects a ZIP in which one digit is corrupted', async () => {
    const corruptedArchive = Buffer.from(zipSync({ [XML_NAME]: Buffer.from(xml) }, { level: 0 }));
    corruptedArchive.write('9', corruptedArchive.indexOf('12,000'));
    await expect(saveAndReadFiling(ZIP_NAME, corruptedArchive)).rejects.toThrow('CRC-32 mismatch');
  });

  it('rejects a file over the size limit', async () => {
    await expect(saveAndReadFiling(XML_NAME, Buffer.alloc(MAX_FILING_BYTES + 1))).rejects.toThrow(
      'size limit',
    );
  });

  it('rejects a document over the size limit after decompression', async () => {
    const largeArchive = zipSync({ [XML_NAME]: Buffer.alloc(MAX_FILING_BYTES + 1) }, { level: 1 });
    await expect(saveAndReadFiling(ZIP_NAME, largeArchive)).rejects.toThrow(/decompressed.*size limit/);
  });
});
