import { compareStrings, groupBy } from './collections';
import { countDaysBetween, type KstDate } from './kst';
import type { Offering } from './offering';

// A listing follows its subscription within weeks. After this, a missing date is a gap in the catalogue.
const MAX_DAYS_TO_LISTING = 90;

export type OfferingStage = 'open' | 'upcoming' | 'awaitingListing' | 'listed' | 'closed' | 'withdrawn';

export interface OfferingSection {
  stage: OfferingStage;
  offerings: Offering[];
}

/** An offering counts as awaiting its listing until the end of the listing day. */
export function getOfferingStage(
  { status, subStart, subEnd, listingDate }: Offering,
  today: KstDate,
): OfferingStage {
  if (status === 'withdrawn') return 'withdrawn';
  if (today < subStart) return 'upcoming';
  if (today <= subEnd) return 'open';
  if (listingDate !== null) return listingDate < today ? 'listed' : 'awaitingListing';
  return countDaysBetween(subEnd, today) > MAX_DAYS_TO_LISTING ? 'closed' : 'awaitingListing';
}

// Sorts an unknown listing date after every known one.
const MAX_DATE = '9999-12-31';

function compareListingDates(left: Offering, right: Offering): number {
  return compareStrings(left.listingDate ?? MAX_DATE, right.listingDate ?? MAX_DATE);
}

const COMPARATORS: Record<OfferingStage, (left: Offering, right: Offering) => number> = {
  open: (left, right) => compareStrings(left.subEnd, right.subEnd),
  upcoming: (left, right) => compareStrings(left.subStart, right.subStart),
  awaitingListing: (left, right) =>
    compareListingDates(left, right) || compareStrings(right.subEnd, left.subEnd),
  listed: (left, right) => compareListingDates(right, left),
  closed: (left, right) => compareStrings(right.subEnd, left.subEnd),
  withdrawn: (left, right) => compareStrings(right.subStart, left.subStart),
};

/** Returns the non-empty sections in the order of `stages`. In each, the offering nearest to today is first. */
export function groupOfferingsByStage(
  offerings: Offering[],
  stages: readonly OfferingStage[],
  today: KstDate,
): OfferingSection[] {
  const offeringsByStage = groupBy(offerings, (offering) => getOfferingStage(offering, today));
  return stages.flatMap((stage) => {
    const stageOfferings = offeringsByStage.get(stage);
    return stageOfferings ? [{ stage, offerings: stageOfferings.sort(COMPARATORS[stage]) }] : [];
  });
}

/** Puts the most recent subscriptions first, and last those that cannot have an allocation. */
export function sortOfferingsForPicker(offerings: Offering[], today: KstDate): Offering[] {
  const subscribedOfferings = offerings
    .filter(({ status, subStart }) => status === 'active' && subStart <= today)
    .sort((left, right) => compareStrings(right.subEnd, left.subEnd));
  const otherSections = groupOfferingsByStage(offerings, ['upcoming', 'withdrawn'], today);
  return [...subscribedOfferings, ...otherSections.flatMap((section) => section.offerings)];
}
