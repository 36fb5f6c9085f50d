import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** Shown while the chip is not selected; a selected chip shows a check mark. */
  icon?: LucideIcon;
}

export function Chip({ label, onPress, role = 'checkbox', isSelected, icon }: Props): ReactNode {
  const color = isSelected ? 'accent' : 'secondary';
  const visibleIcon = isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-accent bg-accent/10' : 'border-outline bg-surface',
      )}
    >
      {visibleIcon && <Icon icon={visibleIcon} color={color} size={15} />}
      <Text color={color} className="shrink font-semibold text-sm">
        {label}
      </Text>
    </Touchable>
  );
}
