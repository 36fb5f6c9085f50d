import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CONTENT_CLASS_NAME } from '@/components/layout/ScrollContent';
import { TabScreen } from '@/components/layout/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  groupHoldingsByBrokerage,
  groupHoldingsByStock,
  type AllocationGroup,
  type BrokerageGroup,
  type GroupStage,
  type Holding,
} from '@/domain/allocationGroups';
import { groupBy } from '@/domain/collections';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useHoldings } from '@/hooks/useRecords';
import { useOfferingIndex } from '@/hooks/useStores';
import { AllocationGroupCard } from './AllocationGroupCard';
import { AttentionBanners } from './AttentionBanners';
import { BrokerageTotalCard } from './BrokerageTotalCard';
import { NextListingCard } from './NextListingCard';

const GROUPINGS = ['offering', 'brokerage'] as const;

type Row =
  | { type: 'header'; key: GroupStage; stockCount: number }
  | { type: 'stock'; key: string; group: AllocationGroup }
  | { type: 'brokerage'; key: string; group: BrokerageGroup };

function buildStockRows(groups: AllocationGroup[]): Row[] {
  return [...groupBy(groups, ({ stage }) => stage)].flatMap(([stage, stageGroups]): Row[] => [
    { type: 'header', key: stage, stockCount: stageGroups.length },
    ...stageGroups.map((group): Row => ({ type: 'stock', key: group.key, group })),
  ]);
}

function buildBrokerageRows(holdings: Holding[]): Row[] {
  return groupHoldingsByBrokerage(holdings).map((group) => ({
    type: 'brokerage',
    key: group.brokerage,
    group,
  }));
}

function openAllocationForm(): void {
  router.navigate('/allocation');
}

export const MyIposScreen = memo(function MyIposScreen(): ReactNode {
  const { t } = useTranslation();
  const { captureSource } = useAppContext();
  const today = useToday();
  const holdings = useHoldings();
  const offeringIndex = useOfferingIndex();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('offering');
  const groups = useMemo(
    () => groupHoldingsByStock(holdings, offeringIndex, today),
    [holdings, offeringIndex, today],
  );
  const rows = grouping === 'offering' ? buildStockRows(groups) : buildBrokerageRows(holdings);

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'header':
        return (
          <SectionHeader
            title={t(`myIpos.stages.${row.key}`)}
            detail={t('units.stocks', { count: row.stockCount })}
          />
        );
      case 'stock':
        return <AllocationGroupCard group={row.group} today={today} />;
      case 'brokerage':
        return <BrokerageTotalCard group={row.group} />;
    }
  }

  const header = (
    <View className="gap-3">
      {groups.length > 0 && <NextListingCard groups={groups} />}
      <AttentionBanners />
      {holdings.length > 0 && (
        <SegmentedControl
          label={t('grouping.label')}
          options={GROUPINGS.map((value) => ({ value, label: t(`grouping.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      )}
    </View>
  );

  return (
    <TabScreen
      title={t('myIpos.title')}
      actions={
        <IconButton
          icon={Plus}
          color="onPrimary"
          label={t('allocation.addTitle')}
          onPress={openAllocationForm}
          className="bg-primary"
        />
      }
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Briefcase}
            title={t('myIpos.emptyTitle')}
            description={t(captureSource ? 'myIpos.emptyDescription' : 'myIpos.emptyManualDescription')}
            action={{ label: t('myIpos.addManually'), onPress: openAllocationForm }}
          />
        }
        initialNumToRender={8}
        windowSize={7}
        contentContainerClassName={CONTENT_CLASS_NAME}
      />
    </TabScreen>
  );
});
