import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/mergeClassNames';

export const CONTENT_CLASS_NAME = 'grow gap-3 px-4 pb-6';

interface ScreenProps {
  children: ReactNode;
  /** Stays visible above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
        {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The tab bar takes the bottom inset. An inactive tab stays mounted, hidden from screen readers. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row flex-wrap items-center gap-1 px-4 py-3">
        <Text role="heading" className="grow font-bold text-2xl">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

export function ScrollContent({ contentContainerClassName, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClassNames(CONTENT_CLASS_NAME, contentContainerClassName)}
      {...scrollViewProps}
    />
  );
}
