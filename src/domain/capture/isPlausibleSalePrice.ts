import type { KstDate } from '../kst';
import type { Offering } from '../offering';
import { getListingDayLimits } from '../offeringPrices';
import type { ParsedMessage } from './parsing/parsedMessage';

// Heuristic multiples of the offer price, for days on which the listing-day limits do not apply.
const MIN_MULTIPLE = 0.25;
const MAX_MULTIPLE = 10;

/** Any price is plausible for an offering without a final price. */
export function isPlausibleSalePrice(
  { quantity, unitPrice, priceMayBeTotal }: ParsedMessage,
  offering: Offering,
  date: KstDate,
): boolean {
  const { finalPrice, listingDate } = offering;
  if (finalPrice === null || unitPrice === null || quantity === null) return true;
  const limits = date === listingDate ? getListingDayLimits(offering) : null;
  const { low, high } = limits ?? { low: finalPrice * MIN_MULTIPLE, high: finalPrice * MAX_MULTIPLE };
  const isInRange = (price: number): boolean => price >= low && price <= high;
  const isPlausibleAsTotal = quantity > 1 && unitPrice % quantity === 0 && isInRange(unitPrice / quantity);
  return isInRange(unitPrice) && !(priceMayBeTotal && isPlausibleAsTotal);
}
