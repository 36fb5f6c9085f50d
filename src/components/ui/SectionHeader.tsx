import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
}

export function SectionHeader({ title, detail, icon }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 px-1 pt-2">
      {icon && <Icon icon={icon} color="accent" size={18} />}
      <Text role="heading" className="shrink grow font-bold text-lg">
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="muted" className="text-sm">
          {detail}
        </Text>
      )}
    </View>
  );
}
