import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout/TabScreen';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getMonth, getYear } from '@/domain/kst';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useFormatter } from '@/hooks/useFormatter';
import { useRealizedSales } from '@/hooks/useRecords';
import { usePersonalData } from '@/hooks/useStores';
import { YearReport } from './YearReport';

export const ReturnsScreen = memo(function ReturnsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const realizedSales = useRealizedSales();
  const hideAmounts = usePersonalData(({ settings }) => settings.hideAmounts);
  const changeSettings = useChangeSettings();
  const [pickedMonth, setPickedMonth] = useState<string>();
  const [isPickingYear, setIsPickingYear] = useState(false);
  const latestSale = realizedSales.at(-1)?.sale;

  if (!latestSale) {
    return (
      <TabScreen title={t('returns.title')}>
        <EmptyState
          icon={ChartColumn}
          title={t('returns.emptyTitle')}
          description={t('returns.emptyDescription')}
          action={{ label: t('returns.openMyIpos'), onPress: () => router.navigate('/my-ipos') }}
        />
      </TabScreen>
    );
  }

  const month = pickedMonth ?? getMonth(latestSale.date);
  // The sales are sorted by date, so each year keeps its latest month.
  const latestMonthsByYear = new Map(
    realizedSales.map(({ sale }) => [getYear(sale.date), getMonth(sale.date)]),
  );

  const actions = (
    <>
      <IconButton
        icon={hideAmounts ? EyeOff : Eye}
        color="secondary"
        label={t(hideAmounts ? 'returns.showAmounts' : 'returns.hideAmounts')}
        onPress={() => changeSettings({ hideAmounts: !hideAmounts })}
      />
      <Chip
        role="button"
        icon={CalendarRange}
        label={formatDate(month, 'year')}
        onPress={() => setIsPickingYear(true)}
      />
    </>
  );

  return (
    <TabScreen title={t('returns.title')} actions={actions}>
      <YearReport realizedSales={realizedSales} month={month} onSelectMonth={setPickedMonth} />
      {isPickingYear && (
        <OptionSheet
          title={t('returns.year')}
          options={[...latestMonthsByYear.keys()]
            .reverse()
            .map((year) => ({ value: year, label: formatDate(year, 'year') }))}
          value={getYear(month)}
          onSelect={(year) => setPickedMonth(latestMonthsByYear.get(year))}
          onClose={() => setIsPickingYear(false)}
        />
      )}
    </TabScreen>
  );
});
