import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingRow } from '@/components/features/offerings/OfferingRow';
import { RowCard } from '@/components/ui/Card';
import type { CalendarEvent, EventKind } from '@/domain/calendarEvents';
import { getExpectedPrice } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';
import { joinParts } from '@/lib/joinParts';
import type { ColorToken } from '@/lib/theme';

const BADGE_COLORS: Record<EventKind, ColorToken> = {
  subStart: 'success',
  subEnd: 'warning',
  refundDate: 'info',
  listingDate: 'accent',
};

export function EventList({
  events,
  showsDates,
}: {
  events: CalendarEvent[];
  showsDates?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWonRange } = useFormatter();

  function describeEvent({ kind, date, offering }: CalendarEvent): string {
    if (showsDates) return formatDate(date, 'shortWithWeekday');
    const price = getExpectedPrice(offering);
    return joinParts([kind === 'listingDate' && offering.listingTime, price && formatWonRange(price)]);
  }

  return (
    <RowCard>
      {events.map((event) => (
        <OfferingRow
          key={`${event.offering.id}:${event.kind}`}
          offering={event.offering}
          badge={{ label: t(`events.${event.kind}`), color: BADGE_COLORS[event.kind] }}
          detail={describeEvent(event)}
        />
      ))}
    </RowCard>
  );
}
