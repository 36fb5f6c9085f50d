import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/lib/theme';
import { Text } from './Text';

export function Dot({ color }: { color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

export function Legend({ entries }: { entries: { color: ColorToken; label: string }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1">
      {entries.map(({ color, label }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Dot color={color} />
          <Text color="muted" className="text-sm">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
