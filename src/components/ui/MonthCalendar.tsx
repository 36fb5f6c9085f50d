import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { addDays, getMonth, shiftMonth } from '@/domain/kst';
import { useFormatter } from '@/hooks/useFormatter';
import { CalendarDay, CalendarDayContext, type CalendarDayOptions } from './CalendarDay';
import { MonthStepper } from './MonthStepper';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SWIPE_DISTANCE = 40;
const REFERENCE_SUNDAY = '2023-01-01';
// The header and the days are our own components, so the library's theme needs no colours.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden className="mb-1 flex-row">
      {Array.from({ length: 7 }, (_, index) => (
        <Text key={index} color="muted" className="flex-1 text-center text-sm">
          {formatDate(addDays(REFERENCE_SUNDAY, index), 'weekday')}
        </Text>
      ))}
    </View>
  );
}

interface Props extends CalendarDayOptions {
  /** `yyyy-MM` */
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthCalendar({ month, onMonthChange, ...dayOptions }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted) onMonthChange(shiftMonth(month, (translationX || velocityX) < 0 ? 1 : -1));
    });

  function selectToday(): void {
    onMonthChange(getMonth(dayOptions.today));
    dayOptions.onSelectDate(dayOptions.today);
  }

  return (
    <View>
      <View className="flex-row items-center pl-4 pr-1.5">
        <Text role="heading" aria-live="polite" className="flex-1 font-bold text-xl">
          {formatDate(month, 'month')}
        </Text>
        <Touchable onPress={selectToday} className="min-w-11 items-center justify-center px-1">
          <Text color="accent" className="font-semibold text-sm">
            {t('common.today')}
          </Text>
        </Touchable>
        <MonthStepper month={month} onChange={onMonthChange} />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <CalendarDayContext value={dayOptions}>
            {/* The library reads `current` only when it mounts. */}
            <Calendar
              key={month}
              current={`${month}-01`}
              hideExtraDays
              theme={CALENDAR_THEME}
              customHeader={WeekdayHeader}
              dayComponent={CalendarDay}
            />
          </CalendarDayContext>
        </View>
      </GestureDetector>
    </View>
  );
}
