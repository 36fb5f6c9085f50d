import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ColumnChart } from '@/components/ui/ColumnChart';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MonthReturns } from '@/domain/returns';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getProfitColor, withOpacity } from '@/lib/theme';

interface Props {
  months: MonthReturns[];
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

export function MonthlyChart({ months, selectedMonth, onSelectMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatSignedWon } = useFormatter();
  const maskAmount = useAmountMask();
  const selectedProfit = months.find(({ month }) => month === selectedMonth)?.profit ?? 0;
  const columns = months.map(({ month, profit }) => [
    { value: profit, color: withOpacity(colors[getProfitColor(profit)], month === selectedMonth ? 1 : 0.4) },
  ]);

  function describeMonth(month: string, profit: number): string {
    return `${formatDate(month, 'monthName')} ${maskAmount(formatSignedWon(profit))}`;
  }

  return (
    <Card className="gap-1 px-4 pb-3 pt-3">
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1">
          <Text role="heading" className="font-bold">
            {t('returns.monthly')}
          </Text>
          <Text isTabular color={getProfitColor(selectedProfit)} className="font-semibold text-sm">
            {describeMonth(selectedMonth, selectedProfit)}
          </Text>
        </View>
        <MonthStepper month={selectedMonth} onChange={onSelectMonth} />
      </View>
      <View className="pb-6">
        <ColumnChart columns={columns} />
        <View role="radiogroup" aria-label={t('returns.monthly')} className="absolute inset-0 flex-row">
          {months.map(({ month, profit }, index) => (
            <Touchable
              key={month}
              role="radio"
              aria-checked={month === selectedMonth}
              aria-label={describeMonth(month, profit)}
              onPress={() => onSelectMonth(month)}
              className="flex-1 items-center justify-end"
            >
              <Text
                color={month === selectedMonth ? 'foreground' : 'muted'}
                className={month === selectedMonth ? 'font-bold text-xs' : 'text-xs'}
              >
                {index + 1}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}
