import { expect, it } from 'vitest';
import { buildRow } from '../support/catalogue.ts';
import { parseSource } from '../support/source.ts';

const HEADER = 'id,name,market,subStart,subEnd,finalPrice';
const ROW = 'o_101,가나바이오,KOSDAQ,2026-08-31,2026-09-01,12000';
const SHEET = `${HEADER}\n${ROW}\n`;

it('accepts an offering as the API serves it', () => {
  const text = JSON.stringify(buildRow({ updatedAt: '2026-09-02T01:00:00Z' }));
  expect(parseSource(text)).toMatchObject({ rows: [buildRow()], warnings: [] });
});

it('reads a CSV row', () => {
  expect(parseSource(SHEET).rows).toMatchObject([{ id: 'o_101', name: '가나바이오', finalPrice: 12000 }]);
});

it.each([
  ['CRLF line endings', SHEET.replaceAll('\n', '\r\n')],
  ['no final line break', SHEET.trimEnd()],
  ['semicolons', SHEET.replaceAll(',', ';')],
  ['tabs', SHEET.replaceAll(',', '\t')],
  ['tabs and an empty cell', `업종,${HEADER}\n,${ROW}`.replaceAll(',', '\t')],
  ['quoted cells after spaces', SHEET.replace(/[^,\n]+/g, ' "$&"')],
  ['a title row', `[2026 공모주 일정],,,,,\n\n${SHEET}`],
  ['empty rows', `${HEADER}\n\n,,,,,\n${ROW}\n,,,,,\n`],
  ['upper-case headers', `ID,NAME,MARKET,SUB_START,Sub End,FINAL-PRICE\n${ROW}`],
  [
    'Korean headers in another order',
    '종목명,확정 공모가(원),청약 마감일,청약 시작일,시장,아이디\n가나바이오,"12,000원",2026.9.1,2026.8.31,코스닥,o_101',
  ],
])('reads a sheet with %s like the clean one', (_description, text) => {
  expect(parseSource(text)).toEqual(parseSource(SHEET));
});

it.each([
  ['an empty source', '\n', 'is empty'],
  ['a header without rows', HEADER, 'has no offerings'],
  ['an empty JSON array', '[]', 'has no offerings'],
  ['a sheet without a header', ROW, 'is a header with the columns id, name'],
  ['a missing required column', SHEET.replace('market', 'memo'), 'has no column for market'],
  ['two columns for one field', `${HEADER},공모가\n${ROW},1`, 'two columns for finalPrice'],
  ['a truncated row', SHEET.slice(0, -8), 'row 2: has 5 cells, but the header has 6'],
  ['an unquoted separator', SHEET.replace('12000', '12,000'), 'row 2: has 7 cells'],
  ['an unclosed quote', SHEET.replace('12000', '"12,0'), 'Quote Not Closed'],
  ['a duplicate id', SHEET + ROW, 'row 3: id "o_101" is also in row 2'],
  ['truncated JSON', JSON.stringify([buildRow()]).slice(0, -10), 'Cannot parse CATALOGUE_SOURCE as JSON'],
  ['too many rows', SHEET + ',,,,,\n'.repeat(20_000), 'more than 20000 rows'],
  ['a sign-in page', '<!DOCTYPE html><html></html>', 'is an HTML page'],
])('rejects %s, naming the cause', (_description, text, expectedMessage) => {
  expect(() => parseSource(text)).toThrow(expectedMessage);
});

it('reports every invalid row by its number in the spreadsheet', () => {
  const text = [
    '공모주 일정',
    HEADER,
    ROW.replace('KOSDAQ', 'NYSE'),
    '',
    'o_102,다온,KOSPI,2026-08-31,9월 1일,',
  ].join('\n');
  expect(() => parseSource(text)).toThrow(
    /row 3, column market, value "NYSE".*\nrow 5, column subEnd, value "9월 1일"/,
  );
});

it('reports an unknown column', () => {
  expect(parseSource(`${HEADER},메모\n${ROW},확인`).warnings).toEqual(['Unknown column "메모" was ignored']);
});
