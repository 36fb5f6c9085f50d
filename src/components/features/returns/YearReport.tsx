import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card, CardSegment } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getYear } from '@/domain/kst';
import {
  groupReturns,
  summarizeYear,
  type RealizedSale,
  type ReturnDimension,
  type ReturnGroup,
  type YearReturns,
} from '@/domain/returns';
import { useFormatter } from '@/hooks/useFormatter';
import { usePersonalData } from '@/hooks/useStores';
import { MonthlyChart } from './MonthlyChart';
import { ReturnGroupRow, SaleRow } from './ReturnRows';
import { ReturnsSummary } from './ReturnsSummary';

type Grouping = 'month' | ReturnDimension;
type Row =
  | { key: string; realizedSale: RealizedSale }
  | { key: string; group: ReturnGroup; dimension: ReturnDimension };

const GROUPINGS: Grouping[] = ['month', 'offering', 'brokerage', 'holder'];

function buildRows({ realizedSales }: YearReturns, grouping: Grouping, month: string): Row[] {
  if (grouping !== 'month') {
    return groupReturns(realizedSales, grouping).map((group) => ({
      key: group.key,
      group,
      dimension: grouping,
    }));
  }
  return realizedSales
    .filter(({ sale }) => sale.date.startsWith(month))
    .map((realizedSale) => ({ key: realizedSale.sale.id, realizedSale }))
    .reverse();
}

interface Props {
  realizedSales: RealizedSale[];
  /** `yyyy-MM`; its year is the reported one. */
  month: string;
  onSelectMonth: (month: string) => void;
}

export function YearReport({ realizedSales, month, onSelectMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const hasHolders = usePersonalData(({ holders }) => holders.length > 0);
  const [grouping, setGrouping] = useState<Grouping>('month');
  const year = getYear(month);
  const yearReturns = useMemo(() => summarizeYear(realizedSales, year), [realizedSales, year]);
  const rows = buildRows(yearReturns, grouping, month);
  const groupings = GROUPINGS.filter((value) => hasHolders || value !== 'holder');

  const header = (
    <View className="gap-3 pb-3">
      <ReturnsSummary yearReturns={yearReturns} />
      <MonthlyChart
        months={yearReturns.months}
        selectedMonth={month}
        onSelectMonth={(nextMonth) => {
          setGrouping('month');
          onSelectMonth(nextMonth);
        }}
      />
      <SegmentedControl
        label={t('grouping.label')}
        options={groupings.map((value) => ({ value, label: t(`grouping.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <SectionHeader
        title={t('returns.salesIn', {
          period: formatDate(month, grouping === 'month' ? 'monthName' : 'year'),
        })}
      />
    </View>
  );

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row, index }) => (
        <CardSegment index={index} rowCount={rows.length}>
          {'group' in row ? (
            <ReturnGroupRow group={row.group} dimension={row.dimension} />
          ) : (
            <SaleRow realizedSale={row.realizedSale} />
          )}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card className="p-6">
          <Text color="muted" className="text-center">
            {t('returns.noSalesInPeriod')}
          </Text>
        </Card>
      }
      initialNumToRender={5}
      windowSize={7}
      contentContainerClassName="px-4 pb-6"
    />
  );
}
