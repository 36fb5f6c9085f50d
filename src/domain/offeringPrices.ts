import type { Offering } from './offering';

const DEPOSIT_RATE = 0.5;
const PRICE_LIMIT_RULE_FIRST_DATE = '2023-06-26';

// Korea Exchange tick sizes in KRW, highest price range first.
const TICK_SIZES = [
  { minPrice: 500_000, tickSize: 1_000 },
  { minPrice: 200_000, tickSize: 500 },
  { minPrice: 50_000, tickSize: 100 },
  { minPrice: 20_000, tickSize: 50 },
  { minPrice: 5_000, tickSize: 10 },
  { minPrice: 2_000, tickSize: 5 },
];

export interface PriceRange {
  low: number;
  high: number;
}

export function getPriceBand({ priceBandLow, priceBandHigh }: Offering): PriceRange | null {
  const low = priceBandLow ?? priceBandHigh;
  const high = priceBandHigh ?? priceBandLow;
  return low === null || high === null ? null : { low, high };
}

/** Returns the final price as a range of one value, or else the band. */
export function getExpectedPrice(offering: Offering): PriceRange | null {
  const { finalPrice } = offering;
  return finalPrice === null ? getPriceBand(offering) : { low: finalPrice, high: finalPrice };
}

export function getOfferingSize(offering: Offering): PriceRange | null {
  const price = getExpectedPrice(offering);
  const shareCount = offering.offeredShareCount;
  return price && shareCount ? { low: price.low * shareCount, high: price.high * shareCount } : null;
}

export type BandPosition = 'below' | 'bottom' | 'within' | 'top' | 'above';

export function getBandPosition(finalPrice: number, { low, high }: PriceRange): BandPosition {
  if (finalPrice < low) return 'below';
  if (finalPrice > high) return 'above';
  if (finalPrice === high) return 'top';
  return finalPrice === low ? 'bottom' : 'within';
}

function getTickSize(price: number): number {
  return TICK_SIZES.find(({ minPrice }) => price >= minPrice)?.tickSize ?? 1;
}

/** Returns 60% to 400% of the final price, rounded inward to a tick, or null where that rule does not apply. */
export function getListingDayLimits({
  finalPrice,
  market,
  listingDate,
  subEnd,
}: Offering): PriceRange | null {
  if (finalPrice === null || market === 'KONEX' || (listingDate ?? subEnd) < PRICE_LIMIT_RULE_FIRST_DATE) {
    return null;
  }
  const low = (finalPrice * 60) / 100;
  const high = finalPrice * 4;
  return {
    low: Math.ceil(low / getTickSize(low)) * getTickSize(low),
    high: Math.floor(high / getTickSize(high)) * getTickSize(high),
  };
}

export function calculateDeposit(quantity: number, unitPrice: number): number {
  return Math.ceil(quantity * unitPrice * DEPOSIT_RATE);
}

/** Truncates to two decimals, so that 0.999 is not shown as a whole share. Never exceeds `quantity`. */
export function calculateProportionalShares(quantity: number, proportionalRate: number): number {
  const rateInHundredths = Math.round(Math.max(proportionalRate, 1) * 100);
  return Math.floor((quantity * 10_000) / rateInHundredths) / 100;
}
