import { describe, expect, it } from 'vitest';
import { extractFinancialPeriods } from '../../src/filings/extractFinancialPeriods.ts';
import { buildDocument, buildTable } from './filingFixtures.ts';

const UNIT_CAPTION = buildTable('(단위 : 원)');
const REVENUE_TABLE = buildTable('구분|2025년', '매출액|240');

function readPeriods(...blocks: string[]) {
  return extractFinancialPeriods(buildDocument('<TITLE>1. 요약재무정보</TITLE>', ...blocks));
}

function readRows(...rows: string[]) {
  return readPeriods(UNIT_CAPTION, buildTable(...rows));
}

describe('extractFinancialPeriods', () => {
  it('returns the periods oldest first', () => {
    const periods = readRows(
      '구분|제9기 반기|제8기',
      '자산총계|900|800',
      '구분|2026.01.01~2026.06.30|(2025.1.1.~2025.12.31.)',
      'Ⅰ. 매출액|130|240',
      '영업이익(손실)|(20)|30',
      '기본주당순이익(단위: 원)|1|2',
      '당기순이익(손실)|-|25',
    );
    expect(periods).toEqual([
      { fiscalYear: 2025, monthCount: 12, revenue: 240, operatingIncome: 30, netIncome: 25 },
      { fiscalYear: 2026, monthCount: 6, revenue: 130, operatingIncome: -20, netIncome: null },
    ]);
  });

  it.each([
    ['천원', 240_000],
    ['백만 원, %', 240_000_000],
  ])('converts the unit "%s" to KRW', (unit, revenue) => {
    expect(readPeriods(`<P>(단위: ${unit})</P>`, REVENUE_TABLE)).toMatchObject([{ revenue }]);
  });

  it('returns nothing without a unit', () => {
    expect(readPeriods(REVENUE_TABLE)).toEqual([]);
  });

  it('returns nothing for a foreign currency', () => {
    expect(readPeriods(UNIT_CAPTION, '<P>(단위: USD)</P>', REVENUE_TABLE)).toEqual([]);
  });

  it.each(['영업수익', '수익(매출액)', '[매 출 액]', '매출액(주1)'])('reads revenue labelled %s', (label) => {
    expect(readRows('구분|2025년', `${label}|240`)).toMatchObject([{ revenue: 240 }]);
  });

  it.each(['영업이익|△30', '영업손익|-30', '영업손실|30', '영업손실|(30)'])('reads "%s" as a loss', (row) => {
    expect(readRows('구분|2025년', row)).toMatchObject([{ operatingIncome: -30 }]);
  });

  it('leaves a loss row with mixed signs null', () => {
    const periods = readRows('구분|2025년|2024년', '매출액|240|200', '영업손실|30|(10)');
    expect(periods.map((period) => period.operatingIncome)).toEqual([null, null]);
  });

  it.each([
    ['2026년 1분기', 3],
    ['제9기(2026년 6월말)', 6],
    ['2026년 3분기', 9],
    ['2026.04.01~2027.03.31', 12],
  ])('reads "%s" as %i months', (header, monthCount) => {
    expect(readRows(`구분|${header}|2025년`, '매출액|130|240').at(-1)).toMatchObject({
      fiscalYear: 2026,
      monthCount,
    });
  });

  it.each(['제9기', '2026년 분기', '2026년 3월말', '2027년(E)'])(
    'skips the uncertain period "%s"',
    (header) => {
      expect(readRows(`구분|${header}`, '매출액|130')).toEqual([]);
    },
  );

  it('drops the comparative interim period of a completed year', () => {
    expect(readRows('구분|2025년 반기|2025년', '매출액|110|240')).toMatchObject([{ revenue: 240 }]);
  });

  it('drops a year that has two different amounts', () => {
    expect(readRows('구분|2025년(K-IFRS)|2025년(K-GAAP)', '매출액|240|250')).toEqual([]);
  });

  it('prefers consolidated figures', () => {
    const consolidatedTable = buildTable('구분|2025년', '매출액|300');
    const periods = readPeriods(
      '<P>가. 요약별도재무정보</P>',
      UNIT_CAPTION,
      REVENUE_TABLE,
      '<P><요약연결재무정보></P>',
      consolidatedTable,
    );
    expect(periods).toMatchObject([{ revenue: 300 }]);
  });

  it('takes the corrected table of an amendment', () => {
    const oldTable = buildTable('구분|2025년', '매출액|230');
    const periods = readPeriods(UNIT_CAPTION, oldTable, '<P>(주1) 정정 후</P>', UNIT_CAPTION, REVENUE_TABLE);
    expect(periods).toMatchObject([{ revenue: 240 }]);
  });

  it('ignores the tables of the next section', () => {
    expect(readPeriods('<TITLE>2. 연결재무제표</TITLE>', UNIT_CAPTION, REVENUE_TABLE)).toEqual([]);
  });
});
