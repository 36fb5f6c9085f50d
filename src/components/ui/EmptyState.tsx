import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/lib/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  description: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, color, title, description, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <IconTile icon={icon} color={color} size="large" />
      <View className="gap-1.5">
        <Text role="heading" className="text-center font-bold text-xl">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {description}
        </Text>
      </View>
      {action && <Button isCompact variant="tinted" className="min-w-36" {...action} />}
    </View>
  );
}
