import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The tab bar takes the bottom inset. An inactive tab stays mounted, hidden from screen readers. */
export function TabScreen({ title, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row flex-wrap content-center items-center gap-1 px-4 py-3">
        <Text role="heading" className="grow font-bold text-2xl">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
