import { getOfferPrice, getStockKey, getStockName, type Allocation } from './allocation';
import { compareStrings, groupBy, sumBy } from './collections';
import { toInstant, type KstDate } from './kst';
import { getListingDate, type Offering, type OfferingIndex } from './offering';
import { sumSoldQuantities, type Sale } from './sale';

const GROUP_STAGES = ['upcoming', 'unscheduled', 'listed', 'withdrawn'] as const;
export type GroupStage = (typeof GROUP_STAGES)[number];

export interface Holding {
  allocation: Allocation;
  remainingQuantity: number;
  /** The allotted quantity at the offer price, in KRW. Null when the price is unknown. */
  cost: number | null;
}

export interface HoldingTotals {
  quantity: number;
  remainingQuantity: number;
  cost: number | null;
}

/** The allocations of one stock. */
export interface AllocationGroup {
  key: string;
  name: string;
  offering: Offering | undefined;
  listingDate: KstDate | null;
  stage: GroupStage;
  holdings: Holding[];
}

export function listHoldings(
  allocations: Allocation[],
  sales: Sale[],
  offeringIndex: OfferingIndex,
): Holding[] {
  const soldQuantities = sumSoldQuantities(sales);
  return allocations.map((allocation) => {
    const offerPrice = getOfferPrice(allocation, offeringIndex);
    return {
      allocation,
      remainingQuantity: allocation.quantity - (soldQuantities.get(allocation.id) ?? 0),
      cost: offerPrice === null ? null : offerPrice * allocation.quantity,
    };
  });
}

/** The total cost is null when any cost is unknown, since a partial sum would mislead. */
export function sumHoldings(holdings: Holding[]): HoldingTotals {
  return {
    quantity: sumBy(holdings, ({ allocation }) => allocation.quantity),
    remainingQuantity: sumBy(holdings, ({ remainingQuantity }) => remainingQuantity),
    cost: holdings.some(({ cost }) => cost === null) ? null : sumBy(holdings, ({ cost }) => cost ?? 0),
  };
}

function getGroupStage(offering: Offering | undefined, today: KstDate): GroupStage {
  if (offering?.status === 'withdrawn') return 'withdrawn';
  if (!offering?.listingDate) return 'unscheduled';
  return offering.listingDate >= today ? 'upcoming' : 'listed';
}

function compareGroups(left: AllocationGroup, right: AllocationGroup): number {
  if (left.stage !== right.stage) return GROUP_STAGES.indexOf(left.stage) - GROUP_STAGES.indexOf(right.stage);
  const dateOrder = compareStrings(left.listingDate ?? '', right.listingDate ?? '');
  return left.stage === 'upcoming' ? dateOrder : -dateOrder;
}

/** Returns the groups in the order of GROUP_STAGES. In each stage, the listing nearest to today is first. */
export function groupHoldingsByStock(
  holdings: Holding[],
  offeringIndex: OfferingIndex,
  today: KstDate,
): AllocationGroup[] {
  const holdingsByStock = groupBy(holdings, ({ allocation }) => getStockKey(allocation));
  return Array.from(holdingsByStock, ([key, stockHoldings]) => {
    const { allocation } = stockHoldings[0];
    const offering = offeringIndex.get(allocation.offeringId);
    return {
      key,
      name: getStockName(allocation, offeringIndex),
      offering,
      listingDate: getListingDate(offering),
      stage: getGroupStage(offering, today),
      holdings: stockHoldings,
    };
  }).sort(compareGroups);
}

export interface BrokerageGroup extends HoldingTotals {
  brokerage: string;
  holdings: Holding[];
}

/** Returns the largest total first. */
export function groupHoldingsByBrokerage(holdings: Holding[]): BrokerageGroup[] {
  const holdingsByBrokerage = groupBy(holdings, ({ allocation }) => allocation.brokerage);
  return Array.from(holdingsByBrokerage, ([brokerage, brokerageHoldings]) => ({
    brokerage,
    holdings: brokerageHoldings,
    ...sumHoldings(brokerageHoldings),
  })).sort((left, right) => right.quantity - left.quantity);
}

export interface NextListing {
  group: AllocationGroup;
  listsAt: Date;
}

/** Returns the first listing of the nearest listing day that has not begun, or else that day's last. */
export function findNextListing(groups: AllocationGroup[], now: Date): NextListing | undefined {
  const nearestDate = groups.find(({ stage }) => stage === 'upcoming')?.listingDate;
  if (!nearestDate) return undefined;
  const listings = groups
    .filter(({ listingDate }) => listingDate === nearestDate)
    .map((group) => ({ group, listsAt: toInstant(nearestDate, group.offering?.listingTime) }))
    .sort((left, right) => left.listsAt.getTime() - right.listsAt.getTime());
  return listings.find(({ listsAt }) => listsAt > now) ?? listings.at(-1);
}
