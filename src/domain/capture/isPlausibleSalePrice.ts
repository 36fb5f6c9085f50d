import type { KstDate } from '../kst';
import type { Offering } from '../offering';
import type { ParsedMessage } from './parsing/parsedMessage';

// Multiples of the offer price. The first range is the exchange's limit; the second is a heuristic.
const LISTING_DAY_RANGE = { minimum: 0.6, maximum: 4 };
const LATER_RANGE = { minimum: 0.25, maximum: 10 };

/** Any price is plausible for an offering without a final price. */
export function isPlausibleSalePrice(
  { quantity, unitPrice, priceMayBeTotal }: ParsedMessage,
  { finalPrice, listingDate, market }: Offering,
  date: KstDate,
): boolean {
  if (finalPrice === null || unitPrice === null || quantity === null) return true;
  const { minimum, maximum } = date === listingDate && market !== 'KONEX' ? LISTING_DAY_RANGE : LATER_RANGE;
  const isInRange = (price: number): boolean =>
    price / finalPrice >= minimum && price / finalPrice <= maximum;
  const isPlausibleAsTotal = quantity > 1 && unitPrice % quantity === 0 && isInRange(unitPrice / quantity);
  return isInRange(unitPrice) && !(priceMayBeTotal && isPlausibleAsTotal);
}
