import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

export interface BadgeProps {
  label: string;
  color?: ColorToken;
  icon?: LucideIcon;
}

export function Badge({ label, color = 'secondary', icon }: BadgeProps): ReactNode {
  return (
    <TintedView color={color} className="max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5">
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text color={color} className="shrink font-semibold text-xs">
        {label}
      </Text>
    </TintedView>
  );
}
