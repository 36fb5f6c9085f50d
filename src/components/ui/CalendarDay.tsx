import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { isWeekendOrHoliday } from '@/domain/holidays';
import type { KstDate } from '@/domain/kst';
import { useFormatter } from '@/hooks/useFormatter';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';
import { Dot } from './Legend';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CalendarDayOptions {
  today: KstDate;
  selectedDate: KstDate;
  onSelectDate: (date: KstDate) => void;
  maxDate?: KstDate;
  getDots?: (date: KstDate) => { color: ColorToken; label: string }[];
}

/** react-native-calendars renders the days itself and forwards no custom props. */
export const CalendarDayContext = createContext<CalendarDayOptions | null>(null);

function getDayColor(date: KstDate, { today, selectedDate }: CalendarDayOptions): ColorToken {
  if (date === selectedDate) return 'onPrimary';
  if (date === today) return 'accent';
  return isWeekendOrHoliday(date) ? 'muted' : 'foreground';
}

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactNode {
  const options = use(CalendarDayContext);
  const { formatDate } = useFormatter();
  if (!dateData || !options) return null;

  const date = dateData.dateString;
  const dots = options.getDots?.(date) ?? [];
  const color = getDayColor(date, options);
  const isDisabled = options.maxDate !== undefined && date > options.maxDate;

  return (
    <Touchable
      role="radio"
      aria-checked={date === options.selectedDate}
      aria-label={[formatDate(date, 'long'), ...dots.map(({ label }) => label)].join(', ')}
      disabled={isDisabled}
      onPress={() => options.onSelectDate(date)}
      className={mergeClassNames('items-center gap-0.5 self-stretch pt-0.5', isDisabled && 'opacity-30')}
    >
      <View
        className={mergeClassNames(
          'min-h-8 min-w-8 items-center justify-center rounded-tile bg-surface',
          date === options.today && 'bg-accent/10',
          date === options.selectedDate && 'bg-primary',
        )}
      >
        <Text isTabular color={color} className={color === 'muted' ? 'font-normal' : 'font-semibold'}>
          {dateData.day}
        </Text>
      </View>
      <View className="h-1.5 flex-row gap-0.5">
        {dots.map((dot) => (
          <Dot key={dot.color} color={dot.color} />
        ))}
      </View>
    </Touchable>
  );
}
