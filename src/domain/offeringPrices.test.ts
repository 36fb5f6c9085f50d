import { buildOffering } from '../../test/buildOffering';
import { calculateProportionalShares, getListingDayLimits } from './offeringPrices';

it.each([
  [12_000, { low: 7_200, high: 48_000 }],
  [61_900, { low: 37_150, high: 247_500 }],
])('limits an offer price of %d to %j on the listing day', (finalPrice, expectedLimits) => {
  expect(getListingDayLimits(buildOffering({ finalPrice }))).toEqual(expectedLimits);
});

it.each([{ market: 'KONEX' }, { listingDate: '2023-06-23' }, { finalPrice: null }] as const)(
  'states no listing-day limits for %j',
  (overrides) => {
    expect(getListingDayLimits(buildOffering(overrides))).toBeNull();
  },
);

it.each([
  [999, 1_000, 0.99],
  [2_201, 1_100.5, 2],
  [100, 0.5, 100],
])('gives %d subscribed shares at %d:1 as %d proportional shares', (quantity, rate, expectedShares) => {
  expect(calculateProportionalShares(quantity, rate)).toBe(expectedShares);
});
