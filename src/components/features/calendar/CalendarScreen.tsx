import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Star from 'lucide-react-native/icons/star';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogueRefreshControl } from '@/components/features/offerings/CatalogueRefreshControl';
import { CatalogueUnavailable, StaleCatalogueBanner } from '@/components/features/offerings/CatalogueStatus';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabScreen } from '@/components/layout/TabScreen';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Legend } from '@/components/ui/Legend';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EVENT_KINDS, listCalendarEvents, selectMonthEvents } from '@/domain/calendarEvents';
import { getMonth, type KstDate } from '@/domain/kst';
import { useSyncStatus } from '@/hooks/useCatalogueSync';
import { useToday } from '@/hooks/useClock';
import { useFavoriteFilter } from '@/hooks/useFavoriteFilter';
import { DayAgenda } from './DayAgenda';

export const CalendarScreen = memo(function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { syncedAt, hasFailed } = useSyncStatus();
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<KstDate | null>(null);
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const events = listCalendarEvents(useFavoriteFilter(isFavoritesOnly));

  const selectedDate = pickedDate ?? today;
  const month = getMonth(selectedDate);
  const monthEvents = selectMonthEvents(events, month);
  const legendEntries = EVENT_KINDS.map((kind) => ({ color: kind, label: t(`events.${kind}`) }));

  function getDots(date: KstDate): typeof legendEntries {
    return legendEntries.filter(({ color: kind }) =>
      monthEvents.some((event) => event.date === date && event.kind === kind),
    );
  }

  function renderAgenda(): ReactNode {
    if (syncedAt === null) return <RowsSkeleton rowCount={3} />;
    if (monthEvents.length > 0) return <DayAgenda events={events} date={selectedDate} />;
    return (
      <EmptyState
        icon={isFavoritesOnly ? Star : CalendarOff}
        title={t('calendar.emptyTitle')}
        description={t(isFavoritesOnly ? 'calendar.emptyFavoritesDescription' : 'calendar.emptyDescription')}
        action={
          isFavoritesOnly
            ? { label: t('actions.showAll'), onPress: () => setIsFavoritesOnly(false) }
            : undefined
        }
      />
    );
  }

  if (syncedAt === null && hasFailed) {
    return (
      <TabScreen title={t('calendar.title')}>
        <CatalogueUnavailable />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('calendar.title')}
      actions={
        <Chip
          icon={Star}
          label={t('offerings.favoritesOnly')}
          isSelected={isFavoritesOnly}
          onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
        />
      }
    >
      <ScrollContent refreshControl={<CatalogueRefreshControl />}>
        <StaleCatalogueBanner />
        <Card className="pb-3 pt-1.5">
          <MonthCalendar
            month={month}
            onMonthChange={(nextMonth) =>
              setPickedDate(nextMonth === getMonth(today) ? null : `${nextMonth}-01`)
            }
            today={today}
            selectedDate={selectedDate}
            onSelectDate={(date) => setPickedDate(date === today ? null : date)}
            getDots={getDots}
          />
          <View className="mx-4 mb-3 mt-1.5 h-px bg-outline" />
          <Legend entries={legendEntries} />
        </Card>
        {renderAgenda()}
      </ScrollContent>
    </TabScreen>
  );
});
