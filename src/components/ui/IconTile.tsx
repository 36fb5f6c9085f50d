import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';
import { Icon } from './Icon';
import { TintedView } from './TintedView';

const SIZES = {
  small: { className: 'h-7 w-7 rounded-lg', iconSize: 15 },
  medium: { className: 'h-9 w-9 rounded-tile', iconSize: 18 },
  large: { className: 'h-[72px] w-[72px] rounded-summary', iconSize: 32 },
};

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, color = 'accent', size = 'medium' }: Props): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <TintedView color={color} className={mergeClassNames('items-center justify-center', className)}>
      <Icon icon={icon} color={color} size={iconSize} />
    </TintedView>
  );
}
