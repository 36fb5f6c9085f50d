import { isDeepStrictEqual } from 'node:util';
import type { FinancialPeriod } from '../schemas/financialPeriod.ts';
import { parsePeriodHeader } from './parsePeriodHeader.ts';
import { parseSignedNumber, type Table, type TableRow } from './table.ts';

const REVENUE_LABEL = /^(매출액?|영업수익|수익\(매출액\))(\((매출액|영업수익)\))?$/;
const OPERATING_INCOME_LABEL = /^영업(이익|손익|손실)(\((영업)?(손실|이익)\))?$/;
const NET_INCOME_LABEL = /^(연결)?[당반분기()]+순(이익|손익|손실)(\(순?(손실|이익)\))?$/;
const LOSS_LABEL = /(영업|순)손실(\(순?이익\))?$/;
// Numbering, bullets, square brackets and footnote marks.
const LABEL_DECORATION = /^[^가-힣]+|\]|\(?(주|\*)\d*\)$/g;
const PERIOD_CELL = /20\d\d|제\d+|[반분]기|3개월|누적/;
const HEADER_LABEL = /^$|구분|과목|항목|[연년]도|기간|단위/;

function getLabel(row: TableRow): string {
  return (row[0] ?? '').replace(LABEL_DECORATION, '');
}

function findAccountRow(table: Table, label: RegExp): TableRow | undefined {
  return table.find((row) => label.test(getLabel(row)));
}

function isPeriodHeaderRow(row: TableRow): boolean {
  return HEADER_LABEL.test(getLabel(row)) && row.some((text) => PERIOD_CELL.test(text));
}

function readAmount(row: TableRow | undefined, columnIndex: number, unitInKrw: number): number | null {
  const value = parseSignedNumber(row?.[columnIndex]);
  if (!row || value === null) return null;
  const amount = Math.round(value * unitInKrw);
  if (!Number.isSafeInteger(amount)) return null;
  if (amount === 0 || !LOSS_LABEL.test(getLabel(row))) return amount;
  // A row labelled 손실 prints its losses with or without a sign. With both forms, either may be a profit.
  const signs = row.map((text) => Math.sign(parseSignedNumber(text) ?? 0));
  return signs.includes(1) && signs.includes(-1) ? null : -Math.abs(amount);
}

/** Keeps each year's longest period, unless two columns give different amounts for it. */
function selectPeriodPerYear(periods: FinancialPeriod[]): FinancialPeriod[] {
  const fiscalYears = [...new Set(periods.map((period) => period.fiscalYear))].sort((a, b) => a - b);
  return fiscalYears.flatMap((fiscalYear) => {
    const yearPeriods = periods.filter((period) => period.fiscalYear === fiscalYear);
    const monthCount = Math.max(...yearPeriods.map((period) => period.monthCount));
    const [longest, ...duplicates] = yearPeriods.filter((period) => period.monthCount === monthCount);
    return longest && duplicates.every((period) => isDeepStrictEqual(period, longest)) ? [longest] : [];
  });
}

/** Reads a table with one account per row and one period per column. Other tables give no periods. */
export function readIncomeTable(table: Table, unitInKrw: number): FinancialPeriod[] {
  const revenueRow = findAccountRow(table, REVENUE_LABEL);
  const operatingIncomeRow = findAccountRow(table, OPERATING_INCOME_LABEL);
  const netIncomeRow = findAccountRow(table, NET_INCOME_LABEL);
  const firstRow = revenueRow ?? operatingIncomeRow;
  if (!firstRow) return [];

  const headerRows = table.slice(0, table.indexOf(firstRow)).filter(isPeriodHeaderRow);
  const headers = firstRow.map((_, columnIndex) => headerRows.map((row) => row[columnIndex]).join(' '));
  const periods = headers.flatMap((header, columnIndex) => {
    const span = parsePeriodHeader(header, headers);
    const amounts = {
      revenue: readAmount(revenueRow, columnIndex, unitInKrw),
      operatingIncome: readAmount(operatingIncomeRow, columnIndex, unitInKrw),
      netIncome: readAmount(netIncomeRow, columnIndex, unitInKrw),
    };
    return span && Object.values(amounts).some((amount) => amount !== null) ? [{ ...span, ...amounts }] : [];
  });
  return selectPeriodPerYear(periods);
}
