import { expect, it } from 'vitest';
import { parseSource } from '../support/source.ts';

/** Returns a sheet that ends in `cells`, without a line break. */
function buildSheet(headers: string, cells: string) {
  return `id,name,market,subStart,subEnd,${headers}\no_101,가나바이오,KOSDAQ,2026-08-31,2026-09-01,${cells}`;
}

function parseChangedCell(field: string, storedText: string, text: string) {
  return parseSource(buildSheet(field, text), parseSource(buildSheet(field, `${storedText}\n`)).rows).rows[0];
}

it.each([
  ['finalPrice', '12000', '120'],
  ['finalPrice', '12000', '1200'],
  ['finalPrice', '12000', ''],
  ['competitionRate', '812.4:1', '812'],
  ['listingDate', '2026.9.10', '2026.9.1'],
  ['listingTime', '9시 30분', '9시'],
  ['stockCode', '065370', '0653'],
  ['brokerages', 'KB증권|하나증권', 'KB증권'],
  ['status', '철회', ''],
])('rejects a final %s cell truncated from %j to %j', (field, storedText, text) => {
  expect(() => parseChangedCell(field, storedText, text)).toThrow(
    `row 2, column ${field}, value "${text}": the source ends in this cell and may be truncated`,
  );
});

it('rejects a truncated id instead of adding the offering again', () => {
  const sheet = 'name,market,subStart,subEnd,id\n가나바이오,KOSDAQ,2026-08-31,2026-09-01,o_101';
  const storedRows = parseSource(sheet).rows;
  expect(() => parseSource(sheet.slice(0, -1), storedRows)).toThrow('a prefix of the stored value "o_101"');
});

it.each([
  ['finalPrice', '120'],
  ['priceBandLow,finalPrice', '10000,1200'],
])('rejects the implausible price of a new offering with %s %s', (headers, cells) => {
  expect(() => parseSource(buildSheet(headers, cells))).toThrow('the price is implausibly low');
});

it('accepts a new offering without a final line break', () => {
  const { rows } = parseSource(buildSheet('priceBandLow,finalPrice', '10000,5000'));
  expect(rows).toMatchObject([{ finalPrice: 5000 }]);
});

it.each([
  ['unchanged', 'finalPrice', '900', '900', 900],
  ['lower', 'finalPrice', '12000', '9000', 9000],
  ['a complete earlier date', 'listingDate', '2026-09-10', '2026-09-01', '2026-09-01'],
  ['shortened before a line break', 'finalPrice', '12000', '120\n', 120],
  ['shortened inside quotes', 'finalPrice', '12000', '"1200"', 1200],
  ['emptied before a line break', 'finalPrice', '12000', '\r\n', null],
])('accepts a final cell that is %s', (_description, field, storedText, text, expectedValue) => {
  expect(parseChangedCell(field, storedText, text)).toHaveProperty(field, expectedValue);
});
