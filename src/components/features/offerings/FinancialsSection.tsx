import { useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ColumnChart } from '@/components/ui/ColumnChart';
import { Legend } from '@/components/ui/Legend';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { isInterimPeriod, type FinancialPeriod } from '@/domain/offeringDetails';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { withOpacity } from '@/lib/theme';
import { getFinancialsQueryOptions } from '@/services/offeringDetails';

const SERIES = [
  { field: 'revenue', barColor: 'listingDate', textColor: 'accent' },
  { field: 'operatingIncome', barColor: 'subStart', textColor: 'success' },
] as const;

function FinancialsChart({ periods }: { periods: FinancialPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getCompactUnit, formatInUnit } = useFormatter();
  const columns = periods.map((period) =>
    SERIES.map(({ field, barColor }) => ({
      value: period[field] ?? 0,
      color: withOpacity(colors[barColor], isInterimPeriod(period) ? 0.45 : 1),
    })),
  );
  // The largest value gets at least two digits, so that a small income does not round to zero.
  const unit = getCompactUnit(Math.max(...columns.flat().map(({ value }) => Math.abs(value))) / 10);

  return (
    <>
      <SectionHeader title={t('financials.title')} detail={t('financials.unit', { suffix: unit.suffix })} />
      <Card className="gap-2 p-4">
        <ColumnChart columns={columns} />
        <View className="mb-1 flex-row items-end">
          {periods.map((period) => (
            <View
              key={`${period.fiscalYear}:${period.monthCount}`}
              accessible
              className="flex-1 items-center"
            >
              <Text color="secondary" className="text-center text-sm">
                {isInterimPeriod(period) ? t('financials.interimPeriod', { ...period }) : period.fiscalYear}
              </Text>
              {SERIES.map(({ field, textColor }) => (
                <Text key={field} isTabular color={textColor} className="font-semibold text-sm">
                  {period[field] === null ? '–' : formatInUnit(period[field], unit)}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Legend
          entries={SERIES.map(({ field, barColor }) => ({
            color: barColor,
            label: t(`financials.${field}`),
          }))}
        />
      </Card>
    </>
  );
}

export function FinancialsSection({ offeringId }: { offeringId: string }): ReactNode {
  const { t } = useTranslation();
  const {
    data: periods,
    isError,
    refetch,
  } = useQuery(getFinancialsQueryOptions(useAppContext(), offeringId));
  if (periods) return periods.length > 0 && <FinancialsChart periods={periods} />;
  return isError && <Banner icon={RotateCw} message={t('financials.failed')} onPress={refetch} />;
}
