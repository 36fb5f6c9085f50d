import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  figure: string;
  detail: string | null;
  color?: ColorToken;
}

/** The right-aligned figures at the end of a row. */
export function FigureColumn({ figure, detail, color }: Props): ReactNode {
  return (
    <View className="items-end gap-0.5">
      <Text isTabular color={color} className="font-bold">
        {figure}
      </Text>
      {detail !== null && (
        <Text isTabular color={color ?? 'muted'} className="text-sm">
          {detail}
        </Text>
      )}
    </View>
  );
}
