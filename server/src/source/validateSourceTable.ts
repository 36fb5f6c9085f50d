import type { z } from 'zod';
import { formatValue } from '../lib/formatValue.ts';
import { detectTruncatedCell } from './detectTruncatedCell.ts';
import { sourceRowSchema, type SourceRow } from './sourceRowSchema.ts';
import {
  findField,
  REQUIRED_FIELDS,
  type SourceField,
  type SourceRecord,
  type SourceTable,
} from './sourceTable.ts';

const EMPTY_CELL_PATTERN = /^(|[-–—]|미정|없음|n\/a|null|tba|tbd)$/i;
const ZERO_WIDTH_PATTERN = /[\u200B\uFEFF]/g;
// An unnamed column is padding, and updatedAt is present in a saved API response.
const UNREPORTED_HEADERS = ['', 'updatedAt'];

interface Column {
  field: SourceField;
  header: string;
  index: number;
}

type RowInput = Partial<Record<SourceField, unknown>>;

export interface ValidatedSource {
  rows: SourceRow[];
  warnings: string[];
}

function mapColumns(headers: string[]): Column[] {
  const columns = new Map<SourceField, Column>();
  for (const [index, header] of headers.entries()) {
    const field = findField(header);
    if (!field) continue;
    const duplicate = columns.get(field);
    if (duplicate) {
      throw new Error(`CATALOGUE_SOURCE has two columns for ${field}: "${duplicate.header}" and "${header}"`);
    }
    columns.set(field, { field, header: header.trim(), index });
  }
  const missingFields = REQUIRED_FIELDS.filter((field) => !columns.has(field));
  if (missingFields.length > 0) {
    throw new Error(
      `CATALOGUE_SOURCE has no column for ${missingFields.join(', ')}; its headers are ${formatValue(headers)}`,
    );
  }
  return [...columns.values()];
}

/** Returns `undefined` for an empty cell, and a JSON number as the text that a CSV cell would hold. */
function normalizeCell(cell: unknown): unknown {
  if (typeof cell !== 'string' && typeof cell !== 'number') return cell ?? undefined;
  const text = String(cell).normalize('NFC').replace(ZERO_WIDTH_PATTERN, '').replaceAll('\r\n', '\n').trim();
  return EMPTY_CELL_PATTERN.test(text) ? undefined : text;
}

function describeIssue(
  issue: z.core.$ZodIssue,
  rowNumber: number,
  columns: Column[],
  input: RowInput,
): string {
  const [field, ...nestedPath] = issue.path;
  const column = columns.find((candidate) => candidate.field === field);
  if (!column) return `row ${rowNumber}: ${issue.message}`;
  const location = `row ${rowNumber}, column ${[column.header, ...nestedPath].join('.')}`;
  const value = issue.path.reduce<unknown>(
    (parent, key) => (parent instanceof Object ? Reflect.get(parent, key) : parent),
    input,
  );
  return value === undefined
    ? `${location}: a value is required`
    : `${location}, value ${formatValue(value)}: ${issue.message}`;
}

function describeTruncation(
  { rowNumber, cells, isUnterminated }: SourceRecord,
  columns: Column[],
  row: SourceRow,
  storedRows: SourceRow[],
): string[] {
  const column = columns.at(-1);
  if (!isUnterminated || column?.index !== cells.length - 1) return [];
  const cellText = String(cells.at(-1));
  const evidence = detectTruncatedCell(cellText, column.field, row, storedRows);
  if (evidence === null) return [];
  return [
    `row ${rowNumber}, column ${column.header}, value ${formatValue(cellText)}: ` +
      `the source ends in this cell and may be truncated (${evidence}); ` +
      'if the value is correct, end the file with a line break or move the row up',
  ];
}

/**
 * Returns every row, or throws an error that lists each invalid cell. A column that the table lacks keeps
 * its value from `storedRows`, so a renamed or deleted column erases nothing; an empty cell clears it.
 */
export function validateSourceTable(table: SourceTable, storedRows: SourceRow[]): ValidatedSource {
  const records = table.records.filter((record) =>
    record.cells.some((cell) => normalizeCell(cell) !== undefined),
  );
  if (records.length === 0) throw new Error('CATALOGUE_SOURCE has no offerings');
  const columns = mapColumns(table.headers);
  const storedRowsById = new Map<unknown, SourceRow>(storedRows.map((row) => [row.id, row]));
  const rowNumbersById = new Map<unknown, number>();
  const rows: SourceRow[] = [];
  const problems: string[] = [];

  for (const record of records) {
    const { rowNumber, cells } = record;
    if (cells.length !== table.headers.length) {
      problems.push(
        `row ${rowNumber}: has ${cells.length} cells, but the header has ${table.headers.length}; ` +
          `the row is truncated or has an unquoted separator: ${formatValue(cells)}`,
      );
      continue;
    }
    const input: RowInput = Object.fromEntries(
      columns.map(({ field, index }) => [field, normalizeCell(cells[index])]),
    );
    const result = sourceRowSchema.safeParse({ ...storedRowsById.get(input.id), ...input });
    if (result.success) {
      rows.push(result.data);
      problems.push(...describeTruncation(record, columns, result.data, storedRows));
    } else {
      problems.push(...result.error.issues.map((issue) => describeIssue(issue, rowNumber, columns, input)));
    }

    const duplicateRowNumber = rowNumbersById.get(input.id);
    if (duplicateRowNumber) {
      problems.push(`row ${rowNumber}: id ${formatValue(input.id)} is also in row ${duplicateRowNumber}`);
    } else if (input.id) {
      rowNumbersById.set(input.id, rowNumber);
    }
  }
  if (problems.length > 0) {
    throw new Error(`CATALOGUE_SOURCE is invalid, and nothing was imported:\n${problems.join('\n')}`);
  }

  const warnings = table.headers
    .filter((header) => !findField(header) && !UNREPORTED_HEADERS.includes(header.trim()))
    .map((header) => `Unknown column ${formatValue(header)} was ignored`);
  return { rows, warnings };
}
