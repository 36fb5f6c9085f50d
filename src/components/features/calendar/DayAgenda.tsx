import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CalendarEvent } from '@/domain/calendarEvents';
import type { KstDate } from '@/domain/kst';
import { useFormatter } from '@/hooks/useFormatter';
import { EventList } from './EventList';

const NEXT_EVENT_COUNT = 5;

/** Lists the events of `date`, or the next ones when it has none. `events` is sorted by date. */
export function DayAgenda({ events, date }: { events: CalendarEvent[]; date: KstDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dayEvents = events.filter((event) => event.date === date);

  if (dayEvents.length > 0) {
    return (
      <>
        <SectionHeader
          title={formatDate(date, 'long')}
          detail={t('calendar.eventCount', { count: dayEvents.length })}
        />
        <EventList events={dayEvents} />
      </>
    );
  }

  const nextEvents = events.filter((event) => event.date > date).slice(0, NEXT_EVENT_COUNT);
  if (nextEvents.length === 0) {
    return <SectionHeader title={formatDate(date, 'long')} detail={t('calendar.noEvents')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('calendar.nextEvents')}
        detail={t('calendar.noEventsOn', { date: formatDate(date, 'day') })}
      />
      <EventList showsDates events={nextEvents} />
    </>
  );
}
