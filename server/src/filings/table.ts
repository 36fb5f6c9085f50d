import { parseUnsignedNumber } from '../lib/numberText.ts';

/** Cell texts without whitespace. A merged cell is repeated at every position that it spans. */
export type TableRow = string[];
export type Table = TableRow[];

export interface TableCell {
  text: string;
  columnSpan: number;
  rowSpan: number;
}

export const TOTAL_LABEL = /^(합계|총계|총합계|계|전체)(\(?주\d*\))?$/;

const NEGATIVE_NUMBER = /^(?:\(-\)|[-−△▲Δ])(.+)$|^\((.+)\)$/;

export function expandMergedCells(cellRows: TableCell[][]): Table {
  const rows: (string | undefined)[][] = cellRows.map(() => []);
  for (const [rowIndex, cells] of cellRows.entries()) {
    let columnIndex = 0;
    for (const { text, columnSpan, rowSpan } of cells) {
      while (rows[rowIndex]?.[columnIndex] !== undefined) columnIndex += 1;
      for (const row of rows.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset += 1) row[columnIndex + offset] = text;
      }
      columnIndex += columnSpan;
    }
  }
  return rows.map((row) => Array.from(row, (text) => text ?? ''));
}

export function findRow(table: Table, label: RegExp): TableRow | undefined {
  return table.find((row) => label.test(row[0] ?? ''));
}

export function findColumnIndexes(row: TableRow | undefined, label: RegExp): number[] {
  return (row ?? []).flatMap((text, index) => (label.test(text) ? [index] : []));
}

/** Korean statements write a negative amount as (1,200), -1,200, (-)1,200 or △1,200. */
export function parseSignedNumber(text = ''): number | null {
  const negativeMatch = NEGATIVE_NUMBER.exec(text);
  if (!negativeMatch) return parseUnsignedNumber(text);
  const magnitude = parseUnsignedNumber(negativeMatch[1] ?? negativeMatch[2]);
  return magnitude ? -magnitude : magnitude;
}
