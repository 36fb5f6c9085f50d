import { expect, it } from 'vitest';
import { validateSourceTable } from '../../src/source/validateSourceTable.ts';
import { buildPeriod, buildRow } from '../support/catalogue.ts';

function parseRow(overrides: object) {
  const row = buildRow(overrides);
  const table = { headers: Object.keys(row), records: [{ rowNumber: 2, cells: Object.values(row) }] };
  return validateSourceTable(table, []).rows[0];
}

it.each([
  ['finalPrice', '12,000원', 12000],
  ['finalPrice', '₩12,000', 12000],
  ['finalPrice', '\\12,000 ', 12000],
  ['finalPrice', '１２０００', 12000],
  ['finalPrice', '12000.0', 12000],
  ['finalPrice', '미정', null],
  ['listingDate', '미정'.normalize('NFD'), null],
  ['finalPrice', ' - ', null],
  ['competitionRate', '812.4:1', 812.4],
  ['competitionRate', '1,105.93 대 1', 1105.93],
  ['competitionRate', '1.10593E+03', 1105.93],
  ['lockupRate', '8.98%', 8.98],
  ['lockupRate', '0', 0],
  ['offeredShareCount', '1,500,000주', 1500000],
  ['refundDate', '2026.9.4', '2026-09-04'],
  ['refundDate', '2026. 9. 4.', '2026-09-04'],
  ['refundDate', '2026/09/04(금)', '2026-09-04'],
  ['refundDate', '2026년 9월 4일', '2026-09-04'],
  ['refundDate', '2026년 9월 4일 금요일', '2026-09-04'],
  ['refundDate', '20260904', '2026-09-04'],
  ['refundDate', '2026-09-04 00:00:00', '2026-09-04'],
  ['listingTime', '9:00', '09:00'],
  ['listingTime', '오전 10:00:00', '10:00'],
  ['listingTime', '1:30 PM', '13:30'],
  ['listingTime', '10시', '10:00'],
  ['listingTime', '9시 30분', '09:30'],
  ['market', '코스닥', 'KOSDAQ'],
  ['market', '유가증권시장', 'KOSPI'],
  ['market', 'konex', 'KONEX'],
  ['status', '철회', 'withdrawn'],
  ['status', 'Withdrawn', 'withdrawn'],
  ['status', '', 'active'],
  ['brokerages', 'KB증권, 하나증권|KB증권', ['KB증권', '하나증권']],
  ['stockCode', '65370', '065370'],
  ['stockCode', '0161m0', '0161M0'],
  ['corpCode', '="00374738"', '00374738'],
  ['filingReceiptNumber', '20,261,001,000,789', '20261001000789'],
  ['name', '가나바이오'.normalize('NFD'), '가나바이오'],
])('reads %s %j as %j', (field, text, expected) => {
  expect(parseRow({ [field]: text })).toHaveProperty(field, expected);
});

it.each([
  ['id', 'o/1'],
  ['name', '가'.repeat(61)],
  ['name', '가나\u0000'],
  ['market', 'NASDAQ'],
  ['status', '연기'],
  ['finalPrice', '0'],
  ['finalPrice', '12.000'],
  ['finalPrice', '10,000~12,000'],
  ['competitionRate', '812,4'],
  ['competitionRate', '#DIV/0!'],
  ['lockupRate', '101'],
  ['offeredShareCount', '2.23E+06'],
  ['refundDate', '2026-09-31'],
  ['refundDate', '09/04/2026'],
  ['refundDate', '26.9.4'],
  ['listingTime', '24:00'],
  ['filingReceiptNumber', '2.0261E+13'],
])('rejects %s %j, naming the row, column and value', (field, text) => {
  expect(() => parseRow({ [field]: text })).toThrow(
    `row 2, column ${field}, value ${JSON.stringify(text)}: `,
  );
});

it('rejects an empty required cell', () => {
  expect(() => parseRow({ subEnd: '' })).toThrow('row 2, column subEnd: a value is required');
});

it.each([
  [{ subStart: '2026-09-03' }, 'subEnd (2026-09-01) is before subStart (2026-09-03)'],
  [{ listingDate: '2025-09-10' }, 'listingDate (2025-09-10) is before subEnd (2026-09-01)'],
  [{ priceBandLow: 13000 }, 'priceBandHigh (12000) is below priceBandLow (13000)'],
])('rejects the inconsistent value %j', (overrides, expectedMessage) => {
  expect(() => parseRow(overrides)).toThrow(`row 2: ${expectedMessage}`);
});

it('names the invalid value inside a financial period', () => {
  expect(() => parseRow({ financialPeriods: [buildPeriod(2025, 13)] })).toThrow(
    'column financialPeriods.0.monthCount, value 13',
  );
});
