import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  className?: string;
}

export function IconButton({ label, onPress, className, ...iconProps }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames('h-11 w-11 items-center justify-center rounded-tile', className)}
    >
      <Icon size={22} {...iconProps} />
    </Touchable>
  );
}
