import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 240 }] } },
  animationDuration: '200ms',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface Props {
  title: string;
  description?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet is open while it is mounted. */
export function BottomSheet({ title, description, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android, gestures in a modal need their own root view. */}
      <GestureHandlerRootView>
        <ThemeScope className="flex-1">
          <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim/60">
            <Pressable
              role="button"
              aria-label={t('actions.close')}
              onPress={onClose}
              className="min-h-20 flex-1"
            />
            <Animated.View style={[{ flexShrink: 1 }, !isMotionReduced && SLIDE_IN_ANIMATION]}>
              <View className="shrink rounded-t-summary bg-surface" style={{ paddingBottom: insets.bottom }}>
                <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted/30" />
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-4 pb-4 pt-2"
                >
                  <View className="gap-1.5 px-1 pb-2">
                    <Text role="heading" className="font-bold text-xl">
                      {title}
                    </Text>
                    {description !== undefined && <Text color="secondary">{description}</Text>}
                  </View>
                  {children}
                </ScrollView>
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
