import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
}

export function StatisticsRow({
  statistics,
  isOnGradient,
}: {
  statistics: Statistic[];
  isOnGradient?: boolean;
}): ReactNode {
  return (
    <View className="flex-row">
      {statistics.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className={isOnGradient ? 'w-px bg-onPrimary/15' : 'w-px bg-outline'} />}
          <View accessible className="shrink grow items-center justify-between gap-0.5 px-1.5">
            <Text color={isOnGradient ? 'onPrimaryMuted' : 'muted'} className="text-center text-sm">
              {label}
            </Text>
            <Text
              isTabular
              color={isOnGradient ? 'onPrimary' : 'foreground'}
              className="text-center font-bold"
            >
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
