import { parseUnsignedNumber } from '../lib/numberText.ts';
import { getTables, type FilingDocument } from './filingDocument.ts';
import { findParticipationTotal, QUANTITY_LABEL } from './participationTable.ts';
import { findColumnIndexes, findRow, TOTAL_LABEL, type Table } from './table.ts';

const UNCOMMITTED_LABEL = /^미확약/;

function findTotalQuantityIndexes(table: Table): number[] {
  const measureHeader = table.find((row) => row.some((text) => QUANTITY_LABEL.test(text)));
  const quantityIndexes = findColumnIndexes(measureHeader, QUANTITY_LABEL);
  const totalIndexes = findColumnIndexes(table[0], TOTAL_LABEL);
  if (totalIndexes.length === 0) return quantityIndexes;
  // A total group without sub-headers of its own has the column order of the group before it.
  return totalIndexes.filter(
    (index) => quantityIndexes.includes(index) || quantityIndexes.includes(index - totalIndexes.length),
  );
}

function sumRowQuantity(table: Table, rowLabel: RegExp): number | null {
  const row = findRow(table, rowLabel);
  let sum = 0;
  for (const index of findTotalQuantityIndexes(table)) {
    const quantity = row?.[index] === '-' ? 0 : parseUnsignedNumber(row?.[index]);
    if (quantity === null) return null;
    sum += quantity;
  }
  return sum;
}

/**
 * The lock-up table is often split by investor type, and a part's total column covers either that part or
 * all of them. Parts are added from the last one until they equal the demand forecast's total quantity.
 */
export function extractLockupRate(document: FilingDocument): number | null {
  const expectedQuantity = parseUnsignedNumber(findParticipationTotal(document, QUANTITY_LABEL));
  if (!expectedQuantity) return null;

  const parts = getTables(document).filter((table) => findRow(table, UNCOMMITTED_LABEL));
  let totalQuantity = 0;
  let committedQuantity = 0;
  for (const part of parts.toReversed()) {
    const partQuantity = sumRowQuantity(part, TOTAL_LABEL);
    const uncommittedQuantity = sumRowQuantity(part, UNCOMMITTED_LABEL);
    if (partQuantity === null || uncommittedQuantity === null || uncommittedQuantity > partQuantity) {
      return null;
    }
    totalQuantity += partQuantity;
    committedQuantity += partQuantity - uncommittedQuantity;
    if (totalQuantity === expectedQuantity) {
      return Math.round((committedQuantity / totalQuantity) * 10_000) / 100;
    }
  }
  return null;
}
