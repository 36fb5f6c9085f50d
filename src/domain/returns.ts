import { getOfferPrice, getStockKey, getStockName, type Allocation } from './allocation';
import { compareStrings, groupBy, sumBy, type NonEmptyArray } from './collections';
import type { OfferingIndex } from './offering';
import type { Sale } from './sale';

/** All amounts are integer KRW. */
export interface SaleAmounts {
  proceeds: number;
  cost: number;
  /** Commission, tax and subscription fee. */
  charges: number;
  profit: number;
}

export interface RealizedSale {
  sale: Sale;
  allocation: Allocation;
  stockName: string;
  /** The allocation's fee on its earliest sale, and 0 on the others. */
  subscriptionFee: number;
  /** Null when the offer price is unknown. Such a sale is excluded from every total. */
  amounts: SaleAmounts | null;
}

export interface ReturnTotals {
  profit: number;
  /** Profit as a percentage of cost. Null when no sale has a known cost. */
  returnRate: number | null;
}

function calculateSaleAmounts(
  { quantity, unitPrice, commission, tax }: Pick<Sale, 'quantity' | 'unitPrice' | 'commission' | 'tax'>,
  offerPrice: number,
  subscriptionFee: number,
): SaleAmounts {
  const proceeds = quantity * unitPrice;
  const cost = quantity * offerPrice;
  const charges = commission + tax + subscriptionFee;
  return { proceeds, cost, charges, profit: proceeds - cost - charges };
}

/** Returns the sales with their amounts, oldest first. */
export function listRealizedSales(
  allocations: Allocation[],
  sales: Sale[],
  offeringIndex: OfferingIndex,
): RealizedSale[] {
  const allocationsById = new Map(allocations.map((allocation) => [allocation.id, allocation]));
  const chargedAllocations = new Set<Allocation>();
  const realizedSales: RealizedSale[] = [];
  for (const sale of [...sales].sort((left, right) => compareStrings(left.date, right.date))) {
    const allocation = allocationsById.get(sale.allocationId);
    if (!allocation) continue;
    const subscriptionFee = chargedAllocations.has(allocation) ? 0 : allocation.subscriptionFee;
    chargedAllocations.add(allocation);
    const offerPrice = getOfferPrice(allocation, offeringIndex);
    realizedSales.push({
      sale,
      allocation,
      stockName: getStockName(allocation, offeringIndex),
      subscriptionFee,
      amounts: offerPrice === null ? null : calculateSaleAmounts(sale, offerPrice, subscriptionFee),
    });
  }
  return realizedSales;
}

export function sumReturns(realizedSales: RealizedSale[]): ReturnTotals {
  const profit = sumBy(realizedSales, ({ amounts }) => amounts?.profit ?? 0);
  const cost = sumBy(realizedSales, ({ amounts }) => amounts?.cost ?? 0);
  return { profit, returnRate: cost === 0 ? null : (profit / cost) * 100 };
}

export type ReturnDimension = 'offering' | 'brokerage' | 'holder';

export interface ReturnGroup extends ReturnTotals {
  key: string;
  realizedSales: NonEmptyArray<RealizedSale>;
}

const GROUP_KEY_GETTERS: Record<ReturnDimension, (allocation: Allocation) => string> = {
  offering: getStockKey,
  brokerage: ({ brokerage }) => brokerage,
  holder: ({ holderId }) => holderId ?? 'self',
};

/** Returns the highest profit first. */
export function groupReturns(realizedSales: RealizedSale[], dimension: ReturnDimension): ReturnGroup[] {
  const salesByKey = groupBy(realizedSales, ({ allocation }) => GROUP_KEY_GETTERS[dimension](allocation));
  return Array.from(salesByKey, ([key, groupSales]) => ({
    key,
    realizedSales: groupSales,
    ...sumReturns(groupSales),
  })).sort((left, right) => right.profit - left.profit);
}

export interface MonthReturns {
  /** `yyyy-MM` */
  month: string;
  profit: number;
}

export interface YearReturns extends ReturnTotals {
  realizedSales: RealizedSale[];
  months: MonthReturns[];
  stockCount: number;
  profitableStockCount: number;
}

export function summarizeYear(allSales: RealizedSale[], year: string): YearReturns {
  const realizedSales = allSales.filter(({ sale }) => sale.date.startsWith(year));
  const stockGroups = groupReturns(realizedSales, 'offering');
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, '0')}`;
    const monthSales = realizedSales.filter(({ sale }) => sale.date.startsWith(month));
    return { month, profit: sumReturns(monthSales).profit };
  });
  return {
    ...sumReturns(realizedSales),
    realizedSales,
    months,
    stockCount: stockGroups.length,
    profitableStockCount: stockGroups.filter(({ profit }) => profit > 0).length,
  };
}
