import type { TFunction } from 'i18next';
import { countDaysBetween, type KstDate } from '@/domain/kst';

export function formatDDay(date: KstDate | null, today: KstDate, t: TFunction): string {
  if (date === null) return t('status.listingTba');
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return t('status.listed');
  return dayCount === 0 ? 'D-Day' : `D-${dayCount}`;
}
