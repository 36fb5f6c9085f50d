import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorToken;
  isCompact?: boolean;
}

export function ValueRow({ label, value, valueColor, isCompact }: Props): ReactNode {
  return (
    <View
      accessible
      className={mergeClassNames(
        'flex-row flex-wrap items-center gap-x-4 px-4',
        isCompact ? 'py-1.5' : 'py-3',
      )}
    >
      <Text color="secondary" className="text-sm">
        {label}
      </Text>
      <Text isTabular color={valueColor} className="shrink grow text-right font-semibold">
        {value}
      </Text>
    </View>
  );
}
