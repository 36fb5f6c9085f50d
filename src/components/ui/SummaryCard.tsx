import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { StatisticsRow, type Statistic } from './StatisticsRow';
import { Text } from './Text';

export function SummaryCard({
  children,
  statistics,
}: {
  children: ReactNode;
  statistics?: Statistic[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="overflow-hidden rounded-summary border border-primary/30 bg-gradientStart p-5">
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="gap-1.5">{children}</View>
      {statistics && (
        <>
          <View className="mb-3.5 mt-4 h-px bg-onPrimary/15" />
          <View className="-mx-3">
            <StatisticsRow isOnGradient statistics={statistics} />
          </View>
        </>
      )}
    </View>
  );
}

interface CaptionProps {
  caption: string;
  badge?: { label: string; icon?: LucideIcon };
}

export function SummaryCaption({ caption, badge }: CaptionProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text color="onPrimaryMuted" className="shrink text-sm">
        {caption}
      </Text>
      {badge && (
        <View className="flex-row items-center gap-1 rounded-full bg-scrim/25 px-2.5 py-1">
          {badge.icon && <Icon icon={badge.icon} color="onPrimary" size={12} />}
          <Text color="onPrimary" className="font-bold text-xs">
            {badge.label}
          </Text>
        </View>
      )}
    </View>
  );
}
