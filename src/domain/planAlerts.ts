import { subMinutes } from 'date-fns/subMinutes';
import type { Allocation } from './allocation';
import { toInstant, toKstDate } from './kst';
import { getListingInstant, getOfferingIndex, type Offering } from './offering';
import type { PersonalData } from './personalData';

// iOS retains at most 64 pending notification requests.
const MAX_SCHEDULED_ALERTS = 64;

const FIRST_DAY_REMINDER_TIME = '09:00';
const LAST_DAY_REMINDER_TIME = '14:00';

interface AlertBase {
  id: string;
  fireAt: Date;
  offering: Offering;
}

export type PlannedAlert =
  | (AlertBase & { kind: 'listing'; allocation: Allocation; leadMinutes: number })
  | (AlertBase & { kind: 'subStart' | 'subEnd' });

function planListingAlerts(allocation: Allocation, offering: Offering): PlannedAlert[] {
  const listingInstant = getListingInstant(offering);
  if (!listingInstant) return [];
  return allocation.alertLeadMinutes.map((leadMinutes) => ({
    kind: 'listing',
    id: `listing:${allocation.id}:${leadMinutes}`,
    fireAt: subMinutes(listingInstant, leadMinutes),
    offering,
    allocation,
    leadMinutes,
  }));
}

function planSubscriptionReminders(offering: Offering): PlannedAlert[] {
  if (offering.status === 'withdrawn') return [];
  const { id, subStart, subEnd } = offering;
  return [
    {
      kind: 'subStart',
      id: `subStart:${id}`,
      fireAt: toInstant(subStart, FIRST_DAY_REMINDER_TIME),
      offering,
    },
    { kind: 'subEnd', id: `subEnd:${id}`, fireAt: toInstant(subEnd, LAST_DAY_REMINDER_TIME), offering },
  ];
}

function selectEarliest(alerts: PlannedAlert[], now: Date, limit: number): PlannedAlert[] {
  return alerts
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, limit);
}

/** Returns the alerts that should be pending at `now`, earliest first. Listing alerts take priority. */
export function planAlerts(
  { allocations, favorites, settings }: Pick<PersonalData, 'allocations' | 'favorites' | 'settings'>,
  offerings: Offering[],
  now: Date,
): PlannedAlert[] {
  const today = toKstDate(now);
  const currentOfferings = getOfferingIndex(
    offerings.filter(({ subEnd, listingDate }) => (listingDate ?? subEnd) >= today),
  );

  const listingAlerts = allocations.flatMap((allocation) => {
    const offering = currentOfferings.get(allocation.offeringId);
    return offering ? planListingAlerts(allocation, offering) : [];
  });
  const reminders = favorites.flatMap(({ offeringId }) => {
    const offering = currentOfferings.get(offeringId);
    return offering && settings.subscriptionReminders ? planSubscriptionReminders(offering) : [];
  });

  const selectedListingAlerts = selectEarliest(listingAlerts, now, MAX_SCHEDULED_ALERTS);
  const selectedReminders = selectEarliest(
    reminders,
    now,
    MAX_SCHEDULED_ALERTS - selectedListingAlerts.length,
  );
  return selectEarliest([...selectedListingAlerts, ...selectedReminders], now, MAX_SCHEDULED_ALERTS);
}
