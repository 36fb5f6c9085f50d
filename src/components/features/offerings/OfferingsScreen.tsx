import ListX from 'lucide-react-native/icons/list-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CONTENT_CLASS_NAME, ScrollContent } from '@/components/layout/ScrollContent';
import { TabScreen } from '@/components/layout/TabScreen';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { isSpac } from '@/domain/offering';
import { groupOfferingsByStage } from '@/domain/offeringStage';
import { searchOfferings } from '@/domain/searchOfferings';
import { useSyncStatus } from '@/hooks/useCatalogueSync';
import { useToday } from '@/hooks/useClock';
import { useFavoriteFilter } from '@/hooks/useFavoriteFilter';
import { CatalogueRefreshControl } from './CatalogueRefreshControl';
import { CatalogueUnavailable, StaleCatalogueBanner } from './CatalogueStatus';
import { OfferingCard } from './OfferingCard';

const SEGMENTS = ['subscription', 'awaitingListing', 'listed'] as const;

const VISIBLE_STAGES = {
  subscription: ['open', 'upcoming'],
  awaitingListing: ['awaitingListing'],
  listed: ['listed'],
  // A search covers every stage: the user need not know where an offering is.
  search: ['open', 'upcoming', 'awaitingListing', 'listed', 'closed', 'withdrawn'],
} as const;

function OfferingBrowser(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('subscription');
  const [queryText, setQueryText] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const [hidesSpacs, setHidesSpacs] = useState(false);
  const offerings = useFavoriteFilter(isFavoritesOnly);
  const query = useDeferredValue(queryText.trim());

  const rows = useMemo(() => {
    const matches = searchOfferings(offerings, query).filter((offering) => !(hidesSpacs && isSpac(offering)));
    const sections = groupOfferingsByStage(matches, VISIBLE_STAGES[query === '' ? segment : 'search'], today);
    return sections.flatMap((section) => [section, ...section.offerings]);
  }, [offerings, query, hidesSpacs, segment, today]);

  function resetFilters(): void {
    setQueryText('');
    setIsFavoritesOnly(false);
    setHidesSpacs(false);
  }

  const filters = (
    <View className="gap-3">
      {query === '' && (
        <SegmentedControl
          label={t('offerings.segmentLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`offerings.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={Star}
          label={t('offerings.favoritesOnly')}
          isSelected={isFavoritesOnly}
          onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
        />
        <Chip
          label={t('offerings.hideSpacs')}
          isSelected={hidesSpacs}
          onPress={() => setHidesSpacs(!hidesSpacs)}
        />
      </View>
      <StaleCatalogueBanner />
    </View>
  );

  const emptyState =
    query !== '' || isFavoritesOnly || hidesSpacs ? (
      <EmptyState
        icon={SearchX}
        title={t('offerings.noMatchTitle')}
        description={t('offerings.noMatchDescription')}
        action={{ label: t('actions.showAll'), onPress: resetFilters }}
      />
    ) : (
      <EmptyState
        icon={ListX}
        title={t('offerings.emptyTitle')}
        description={t('offerings.emptyDescription')}
      />
    );

  return (
    <>
      <View className="px-4 pb-3">
        <SearchInput
          placeholder={t('offerings.searchPlaceholder')}
          value={queryText}
          onChange={setQueryText}
        />
      </View>
      <FlatList
        data={rows}
        keyExtractor={(row) => ('stage' in row ? row.stage : row.id)}
        renderItem={({ item: row }) =>
          'stage' in row ? (
            <SectionHeader
              title={t(`offerings.stages.${row.stage}`)}
              detail={t('units.offerings', { count: row.offerings.length })}
            />
          ) : (
            <OfferingCard offering={row} today={today} />
          )
        }
        ListHeaderComponent={filters}
        ListEmptyComponent={emptyState}
        refreshControl={<CatalogueRefreshControl />}
        initialNumToRender={6}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={CONTENT_CLASS_NAME}
      />
    </>
  );
}

export const OfferingsScreen = memo(function OfferingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncedAt, hasFailed } = useSyncStatus();
  return (
    <TabScreen title={t('offerings.title')}>
      {syncedAt === null ? (
        <ScrollContent>{hasFailed ? <CatalogueUnavailable /> : <RowsSkeleton rowCount={7} />}</ScrollContent>
      ) : (
        <OfferingBrowser />
      )}
    </TabScreen>
  );
});
