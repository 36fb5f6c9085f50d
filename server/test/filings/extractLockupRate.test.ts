import { describe, expect, it } from 'vitest';
import { extractLockupRate } from '../../src/filings/extractLockupRate.ts';
import { buildDocument, buildParticipationTable, buildTable } from './filingFixtures.ts';

describe('extractLockupRate', () => {
  const domesticPart = buildTable(
    'ROWSPAN="2">구분|COLSPAN="2">국내 기관투자자',
    '건수|수량',
    '미확약|70|700,000',
    '합계|80|800,000',
  );
  const readRate = (...parts: string[]) =>
    extractLockupRate(buildDocument(buildParticipationTable(), ...parts));

  it('reads the overall total column of a split table', () => {
    const foreignPart = buildTable(
      'ROWSPAN="2">구분|COLSPAN="2">외국 기관투자자|COLSPAN="2">합계',
      '건수|수량|건수|수량',
      '미확약|15|176,540|85|876,540',
      '계|20|200,000|100|1,000,000',
    );
    expect(readRate(domesticPart, foreignPart)).toBe(12.35);
  });

  it('reads a total column group without sub-headers', () => {
    const foreignPart = buildTable(
      'ROWSPAN="2">구분|COLSPAN="2">외국 기관투자자|COLSPAN="2" ROWSPAN="2">합계',
      '건수|수량',
      '미확약|15|150,000|85|850,000',
      '계|20|200,000|100|1,000,000',
    );
    expect(readRate(domesticPart, foreignPart)).toBe(15);
  });

  it('adds the parts when there is no overall total column', () => {
    expect(readRate(domesticPart, buildTable('구분|수량', '미확약|-', '합계|200,000'))).toBe(30);
  });

  it('returns 0 when no institution committed', () => {
    expect(readRate(buildTable('구분|수량', '미확약|1,000,000', '합계|1,000,000'))).toBe(0);
  });

  it('returns null when the parts do not add up to the requested quantity', () => {
    expect(readRate(domesticPart)).toBeNull();
  });
});
