import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import type { KstDate } from './kst';

const HOLIDAYS = new Set(Object.values(holidaysByYear).flatMap((holidays) => Object.keys(holidays)));

/** In a year that the holiday package does not cover, only weekends are reported. */
export function isWeekendOrHoliday(date: KstDate): boolean {
  return isWeekend(parseISO(date)) || HOLIDAYS.has(date);
}
