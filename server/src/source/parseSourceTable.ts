import { parse, type Options } from 'csv-parse/sync';
import { z } from 'zod';
import { getErrorMessage } from '../lib/errors.ts';
import { findField, REQUIRED_FIELDS, type SourceTable } from './sourceTable.ts';

const DELIMITERS = [',', '\t', ';', '|'];
const CELL_TERMINATORS = ['\n', '\r', '"'];
const MAX_HEADER_ROW_NUMBER = 30;
// A title row can contain a header word or two by chance.
const MIN_KNOWN_HEADER_COUNT = 3;
const MAX_JSON_KEY_COUNT = 200;
const MAX_ROW_COUNT = 20_000;

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

// A CSV title can start with "[", as in "[공모주 일정]".
const JSON_START_PATTERN = /^\s*(\{|\[\s*(\{|\]|$))/;
const HTML_START_PATTERN = /^\s*<(!doctype|html)/i;

const jsonSourceSchema = z.array(z.record(z.string(), z.unknown()));

function assertRowCountWithinLimit(rows: unknown[]): void {
  if (rows.length > MAX_ROW_COUNT) {
    throw new Error(`it has more than ${MAX_ROW_COUNT} rows, counting empty ones`);
  }
}

function isHeaderRow(cells: string[]): boolean {
  return cells.filter(findField).length >= MIN_KNOWN_HEADER_COUNT;
}

function parseCsvTable(text: string): SourceTable {
  const delimiter = DELIMITERS.find((candidate) =>
    parse(text, {
      ...CSV_OPTIONS,
      delimiter: candidate,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).some(isHeaderRow),
  );
  if (!delimiter) {
    throw new Error(
      `none of the first ${MAX_HEADER_ROW_NUMBER} rows is a header with the columns ${REQUIRED_FIELDS.join(', ')}`,
    );
  }
  const rows = parse(text, { ...CSV_OPTIONS, delimiter, to: MAX_ROW_COUNT + 1 });
  assertRowCountWithinLimit(rows);
  const headerIndex = rows.findIndex(isHeaderRow);
  const hasTerminator = CELL_TERMINATORS.some((terminator) => text.endsWith(terminator));
  const records = rows.map((cells, index) => ({
    rowNumber: index + 1,
    cells,
    isUnterminated: index === rows.length - 1 && !hasTerminator,
  }));
  return { headers: rows[headerIndex] ?? [], records: records.slice(headerIndex + 1) };
}

function parseJsonTable(text: string): SourceTable {
  const items: unknown[] = [JSON.parse(text)].flat();
  assertRowCountWithinLimit(items);
  const result = jsonSourceSchema.safeParse(items);
  if (!result.success) throw new Error('expected an offering object or an array of them');
  const headers = [...new Set(result.data.flatMap((item) => Object.keys(item)))];
  if (headers.length > MAX_JSON_KEY_COUNT) {
    throw new Error(
      `the offerings have ${headers.length} different keys; the limit is ${MAX_JSON_KEY_COUNT}`,
    );
  }
  const records = result.data.map((item, index) => ({
    rowNumber: index + 1,
    cells: headers.map((header) => item[header]),
  }));
  return { headers, records };
}

export function parseSourceTable(text: string): SourceTable {
  if (text.trim() === '') throw new Error('CATALOGUE_SOURCE is empty');
  if (HTML_START_PATTERN.test(text)) {
    throw new Error('CATALOGUE_SOURCE is an HTML page; use the address of a CSV or JSON download');
  }
  const isJson = JSON_START_PATTERN.test(text);
  try {
    return isJson ? parseJsonTable(text) : parseCsvTable(text);
  } catch (error) {
    throw new Error(
      `Cannot parse CATALOGUE_SOURCE as ${isJson ? 'JSON' : 'CSV'}: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}
