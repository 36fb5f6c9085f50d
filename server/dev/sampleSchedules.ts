import { addDays } from '../src/lib/dates.ts';

const WEEKEND_DAYS = [0, 6];

export interface Schedule {
  subStart: string;
  subEnd: string;
  refundDate: string;
  listingDate: string | null;
}

export function isWeekday(date: string): boolean {
  return !WEEKEND_DAYS.includes(new Date(date).getUTCDay());
}

export function addWeekdays(date: string, weekdayCount: number): string {
  let result = date;
  let remainingCount = Math.abs(weekdayCount);
  while (remainingCount > 0) {
    result = addDays(result, Math.sign(weekdayCount));
    if (isWeekday(result)) remainingCount -= 1;
  }
  return result;
}

export function buildScheduleFromSubEnd(subEnd: string): Schedule {
  return {
    subStart: addWeekdays(subEnd, -1),
    subEnd,
    refundDate: addWeekdays(subEnd, 2),
    listingDate: addWeekdays(subEnd, 7),
  };
}

export function buildScheduleFromSubStart(subStart: string): Schedule {
  return { ...buildScheduleFromSubEnd(addWeekdays(subStart, 1)), subStart };
}

export function buildScheduleFromListing(listingDate: string): Schedule {
  return { ...buildScheduleFromSubEnd(addWeekdays(listingDate, -7)), listingDate };
}
