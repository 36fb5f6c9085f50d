import { isDeepStrictEqual } from 'node:util';
import { formatValue } from '../lib/formatValue.ts';
import { sourceRowSchema, type SourceRow } from './sourceRowSchema.ts';
import type { SourceField } from './sourceTable.ts';

// A price that lost a digit is at most a tenth of the real one. Since 2020, every final price has been at
// least 1,700 KRW, and 0.5 to 1.9 times priceBandLow.
const MIN_PLAUSIBLE_PRICE = 1000;
const MIN_PLAUSIBLE_BAND_RATIO = 0.25;

/** Appends each suffix of `value` instead of comparing text, because "2026.9.1" is a prefix of 2026-09-10. */
function isPrefixOfValue(cellText: string, field: SourceField, value: unknown): boolean {
  const valueText = String(value);
  for (let index = 0; index < valueText.length; index += 1) {
    const { data } = sourceRowSchema.shape[field].safeParse(cellText + valueText.slice(index));
    if (isDeepStrictEqual(data, value)) return true;
  }
  return false;
}

function findStoredRow(row: SourceRow, field: SourceField, storedRows: SourceRow[]): SourceRow | undefined {
  const exactMatch = storedRows.find(({ id }) => id === row.id);
  if (exactMatch || field !== 'id') return exactMatch;
  // A truncated id would add the same offering a second time.
  return storedRows.find(({ id, name }) => id.startsWith(row.id) && name === row.name);
}

function hasImplausiblePrice({ finalPrice, priceBandLow }: SourceRow): boolean {
  const minPrice = Math.max(MIN_PLAUSIBLE_PRICE, (priceBandLow ?? 0) * MIN_PLAUSIBLE_BAND_RATIO);
  return finalPrice !== null && finalPrice < minPrice;
}

/**
 * Returns the evidence that the unterminated last cell of a CSV source is truncated, or null. The missing
 * terminator alone is none, because many programs write no final line break.
 */
export function detectTruncatedCell(
  cellText: string,
  field: SourceField,
  row: SourceRow,
  storedRows: SourceRow[],
): string | null {
  const storedValue = findStoredRow(row, field, storedRows)?.[field] ?? null;
  if (isDeepStrictEqual(row[field], storedValue)) return null;
  if (storedValue !== null && isPrefixOfValue(cellText, field, storedValue)) {
    return `it is a prefix of the stored value ${formatValue(storedValue)}`;
  }
  return field === 'finalPrice' && hasImplausiblePrice(row) ? 'the price is implausibly low' : null;
}
