import type { TFunction } from 'i18next';
import type { BadgeProps } from '@/components/ui/Badge';
import type { KstDate } from '@/domain/kst';
import type { Offering } from '@/domain/offering';
import { getOfferingStage } from '@/domain/offeringStage';
import { formatDDay } from '@/lib/formatDDay';

export function getStageBadge(offering: Offering, today: KstDate, t: TFunction): BadgeProps {
  const { subStart, subEnd, listingDate } = offering;
  switch (getOfferingStage(offering, today)) {
    case 'upcoming':
      return { label: t('status.subscriptionIn', { dDay: formatDDay(subStart, today, t) }) };
    case 'open':
      return subEnd === today
        ? { label: t('status.closesToday'), color: 'warning' }
        : { label: t('status.open'), color: 'success' };
    case 'awaitingListing':
      return listingDate === null
        ? { label: t('status.listingTba') }
        : { label: t('status.listingIn', { dDay: formatDDay(listingDate, today, t) }), color: 'accent' };
    case 'listed':
      return { label: t('status.listed') };
    case 'closed':
      return { label: t('status.closed') };
    case 'withdrawn':
      return { label: t('status.withdrawn'), color: 'danger' };
  }
}
