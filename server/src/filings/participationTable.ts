import { getTables, type FilingDocument } from './filingDocument.ts';
import { findColumnIndexes, findRow, TOTAL_LABEL, type Table } from './table.ts';

export const COMPETITION_RATE_LABEL = /^(단순)?경쟁[률율]/;
export const QUANTITY_LABEL = /^(신청|참여)?수량/;

// Tables of retail subscription results also have a 경쟁률 row.
function isParticipationTable(table: Table): boolean {
  if (!findRow(table, COMPETITION_RATE_LABEL)) return false;
  const header = table[0]?.join() ?? '';
  return /기관|국내|운용사/.test(header) && !/일반(투자|청약)|우리사주/.test(header);
}

/** Returns the total cell of a row in the last 수요예측 참여내역 (demand forecast participation) table. */
export function findParticipationTotal(document: FilingDocument, rowLabel: RegExp): string | undefined {
  const table = getTables(document).findLast(isParticipationTable) ?? [];
  const [totalIndex, ...otherIndexes] = findColumnIndexes(table[0], TOTAL_LABEL);
  if (totalIndex === undefined || otherIndexes.length > 0) return undefined;
  return findRow(table, rowLabel)?.[totalIndex];
}
