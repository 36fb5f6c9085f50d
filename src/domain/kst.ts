import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in Korea, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type KstDate = string;

// A fixed offset, because the zone name Asia/Seoul needs Intl features that Hermes can lack.
// Korea has no daylight saving time.
const KST_OFFSET = '+09:00';
const KST_OFFSET_MS = 9 * millisecondsInHour;

function toUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns a Date whose getters, and therefore date-fns formatting, give Korean wall-clock values. */
export function toKstDateTime(instant: Date): TZDate {
  return new TZDate(instant, KST_OFFSET);
}

export function toKstDate(instant: Date): KstDate {
  return toUtcDate(instant.getTime() + KST_OFFSET_MS);
}

/** Returns the instant at which Korean clocks show `time` (`HH:mm`) on `date`. */
export function toInstant(date: KstDate, time = '00:00'): Date {
  return new Date(`${date}T${time}:00${KST_OFFSET}`);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: KstDate, endDate: KstDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function addDays(date: KstDate, dayCount: number): KstDate {
  return toUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns the `yyyy-MM` of `date`. */
export function getMonth(date: KstDate): string {
  return date.slice(0, 7);
}

/** `month` and the result are `yyyy-MM`. */
export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getYear(dateOrMonth: string): string {
  return dateOrMonth.slice(0, 4);
}
