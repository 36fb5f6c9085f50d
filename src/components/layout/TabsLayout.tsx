import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClassNames } from '@/lib/mergeClassNames';

const TABS = [
  { routeName: 'index', labelKey: 'calendar.title', icon: CalendarDays },
  { routeName: 'offerings', labelKey: 'offerings.title', icon: List },
  { routeName: 'my-ipos', labelKey: 'myIpos.title', icon: Briefcase },
  { routeName: 'returns', labelKey: 'returns.title', icon: ChartColumn },
  { routeName: 'settings', labelKey: 'settings.title', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2.5"
          >
            <Icon icon={icon} color={color} size={22} />
            <Text color={color} numberOfLines={1} className={isSelected ? 'font-bold text-xs' : 'text-xs'}>
              {t(labelKey)}
            </Text>
            <View
              className={mergeClassNames('h-1 w-1 rounded-full', isSelected ? 'bg-accent' : 'bg-surface')}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

/** The router renders every mounted tab again on a return to the tabs, so the tab screens are memoized. */
export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
