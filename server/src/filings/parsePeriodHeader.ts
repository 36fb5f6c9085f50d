import type { FinancialPeriod } from '../schemas/financialPeriod.ts';

type PeriodSpan = Pick<FinancialPeriod, 'fiscalYear' | 'monthCount'>;

const DATE = String.raw`(20\d\d)[년./-](\d{1,2})[월./-](?:\d{1,2}[일.]?)?`;
const DATE_RANGE = new RegExp(`${DATE}(?:[~∼～-]|부터)${DATE}`);
const YEAR = /(?<!\d)20\d\d(?!\d)/;
const CLOSING_MONTH = /20\d\d[년./-](\d{1,2})(?![\d분Q])/;
const QUARTER = /([1-3])(?:\/4)?(?:분기|Q)/;

function parseClosingMonth(header: string): number {
  return Number(CLOSING_MONTH.exec(header)?.[1] ?? 12);
}

function parseMonthCount(header: string, tableHeaders: string[]): number | null {
  if (header.includes('반기')) return 6;
  const quarter = QUARTER.exec(header)?.[1];
  if (quarter) return Number(quarter) * 3;
  const closingMonth = parseClosingMonth(header);
  if (closingMonth === 12) return /분기|개월|\dH|H\d|[~∼～]/.test(header) ? null : 12;
  // "2026년 6월말" is six months only if the fiscal year ends in December.
  const closesInDecember = tableHeaders.some((other) => YEAR.test(other) && parseClosingMonth(other) === 12);
  return closesInDecember ? closingMonth : null;
}

function buildSpan(fiscalYear: number, monthCount: number | null): PeriodSpan | null {
  return monthCount !== null && monthCount >= 1 && monthCount <= 12 ? { fiscalYear, monthCount } : null;
}

/**
 * Reads a column header such as "2026.01.01~2026.06.30" or "제12기(2025년)". `tableHeaders` holds the headers
 * of all columns. fiscalYear is the year in which the period starts.
 */
export function parsePeriodHeader(header: string, tableHeaders: string[]): PeriodSpan | null {
  // A single quarter printed beside the cumulative column, or a forecast.
  if (/3개월|추정|예상|\([EF]\)/.test(header)) return null;

  const range = DATE_RANGE.exec(header);
  if (range) {
    const [, startYear, startMonth, endYear, endMonth] = range;
    const monthCount = (Number(endYear) - Number(startYear)) * 12 + Number(endMonth) - Number(startMonth) + 1;
    return buildSpan(Number(startYear), monthCount);
  }
  const year = YEAR.exec(header)?.[0];
  return year ? buildSpan(Number(year), parseMonthCount(header, tableHeaders)) : null;
}
