import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getMonth, type KstDate } from '@/domain/kst';
import { isBeforeListing, type Offering } from '@/domain/offering';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  offering: Offering | undefined;
  value: KstDate;
  onChange: (date: KstDate) => void;
}

export function SaleDateField({ offering, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  // Null while the sheet is closed.
  const [visibleMonth, setVisibleMonth] = useState<string | null>(null);

  function selectDate(date: KstDate): void {
    onChange(date);
    setVisibleMonth(null);
  }

  return (
    <Field
      label={t('sale.date')}
      error={isBeforeListing(value, offering) ? t('validation.beforeListing') : undefined}
    >
      <Touchable
        aria-label={`${t('sale.date')}: ${formatDate(value, 'full')}`}
        onPress={() => setVisibleMonth(getMonth(value))}
        className="min-h-[52px] flex-row items-center gap-2 rounded-control border border-outline bg-surface px-4"
      >
        <Text className="flex-1 text-lg">{formatDate(value, 'full')}</Text>
        <Icon icon={CalendarDays} color="muted" size={18} />
      </Touchable>
      {visibleMonth !== null && (
        <BottomSheet title={t('sale.date')} onClose={() => setVisibleMonth(null)}>
          <View className="-mx-3 -mt-3">
            <MonthCalendar
              month={visibleMonth}
              onMonthChange={setVisibleMonth}
              today={today}
              maxDate={today}
              selectedDate={value}
              onSelectDate={selectDate}
            />
          </View>
        </BottomSheet>
      )}
    </Field>
  );
}
