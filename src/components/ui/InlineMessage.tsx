import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function InlineMessage({
  message,
  color = 'danger',
}: {
  message: string;
  color?: 'danger' | 'warning';
}): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color={color} size={15} />
      </View>
      <Text
        role={color === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        color={color}
        className="flex-1 text-sm"
      >
        {message}
      </Text>
    </View>
  );
}
