import * as z from 'zod';
import { quantitySchema } from './allocation';
import type { KstDate } from './kst';
import type { Market } from './offering';

export const saleSchema = z.object({
  id: z.string(),
  allocationId: z.string(),
  date: z.iso.date(),
  quantity: quantitySchema,
  unitPrice: z.int().positive(),
  commission: z.int().nonnegative(),
  tax: z.int().nonnegative(),
  source: z.enum(['auto', 'manual']),
  orderNumber: z.string().nullable(),
});

export type Sale = z.infer<typeof saleSchema>;

// Securities transaction tax including the rural development surtax, newest rate first.
const TAX_RATES = [
  { firstDate: '2026-01-01', basisPoints: 20 },
  { firstDate: '2025-01-01', basisPoints: 15 },
  { firstDate: '2024-01-01', basisPoints: 18 },
  { firstDate: '2023-01-01', basisPoints: 20 },
  { firstDate: '2021-01-01', basisPoints: 23 },
];
const EARLIEST_TAX_BASIS_POINTS = 25;
const KONEX_TAX_BASIS_POINTS = 10;

/** An unknown `market` is taxed like KOSPI and KOSDAQ. */
export function getTaxBasisPoints(date: KstDate, market: Market | undefined): number {
  if (market === 'KONEX') return KONEX_TAX_BASIS_POINTS;
  return TAX_RATES.find(({ firstDate }) => date >= firstDate)?.basisPoints ?? EARLIEST_TAX_BASIS_POINTS;
}

export function calculateSaleTax(
  { date, quantity, unitPrice }: Pick<Sale, 'date' | 'quantity' | 'unitPrice'>,
  market: Market | undefined,
): number {
  return Math.floor((quantity * unitPrice * getTaxBasisPoints(date, market)) / 10_000);
}

/** Returns the sold quantity by allocation id. An allocation without sales has no entry. */
export function sumSoldQuantities(sales: Sale[]): Map<string, number> {
  const soldQuantities = new Map<string, number>();
  for (const { allocationId, quantity } of sales) {
    soldQuantities.set(allocationId, (soldQuantities.get(allocationId) ?? 0) + quantity);
  }
  return soldQuantities;
}

export function getSoldQuantity(sales: Sale[], allocationId: string): number {
  return sumSoldQuantities(sales).get(allocationId) ?? 0;
}
