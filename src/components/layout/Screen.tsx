import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  children: ReactNode;
  /** Stays visible above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: Props): ReactNode {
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
