import { compareStrings, memoizeByReference } from './collections';
import type { KstDate } from './kst';
import type { Offering } from './offering';

/** Each kind is the name of an offering's date field, in chronological order. */
export const EVENT_KINDS = ['subStart', 'subEnd', 'refundDate', 'listingDate'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export interface CalendarEvent {
  kind: EventKind;
  date: KstDate;
  offering: Offering;
}

/** Returns the events of the offerings that are not withdrawn, by date. */
export const listCalendarEvents = memoizeByReference((offerings: Offering[]): CalendarEvent[] => {
  const events: CalendarEvent[] = [];
  for (const kind of EVENT_KINDS) {
    for (const offering of offerings) {
      const date = offering[kind];
      if (date !== null && offering.status === 'active') events.push({ kind, date, offering });
    }
  }
  return events.sort((left, right) => compareStrings(left.date, right.date));
});

/** `month` is `yyyy-MM`. */
export function selectMonthEvents(events: CalendarEvent[], month: string): CalendarEvent[] {
  return events.filter(({ date }) => date.startsWith(month));
}
