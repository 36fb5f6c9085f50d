import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { RowCard } from './Card';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={isMotionReduced ? undefined : PULSE_ANIMATION}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={mergeClassNames('h-3.5 rounded-md bg-outline', className)} />;
}

export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="mb-4 ml-1 mt-3 h-4 w-28" />
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <SkeletonBlock className="h-11 w-11 rounded-tile" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="w-2/5" />
              <SkeletonBlock className="h-3 w-3/5" />
            </View>
          </View>
        ))}
      </RowCard>
    </Skeleton>
  );
}
