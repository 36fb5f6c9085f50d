import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { backgroundClassName: 'bg-primary', color: 'onPrimary' },
  secondary: { backgroundClassName: 'bg-secondary/10', color: 'secondary' },
  tinted: { backgroundClassName: 'bg-accent/10', color: 'accent' },
  danger: { backgroundClassName: 'bg-danger/10', color: 'danger' },
} as const;

const PRESSED_STYLE = { opacity: 0.9, transform: [{ scale: 0.97 }] };

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  className,
}: Props): ReactNode {
  const { backgroundClassName, color } = VARIANTS[variant];

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable role="button" disabled={isDisabled} onPress={handlePress} className={className}>
      {({ pressed }) => (
        <View
          style={pressed ? PRESSED_STYLE : undefined}
          className={mergeClassNames(
            'flex-row items-center justify-center gap-1.5 rounded-control px-4 py-2',
            isCompact ? 'min-h-11' : 'min-h-[52px]',
            backgroundClassName,
            isDisabled && 'opacity-40',
          )}
        >
          {icon && <Icon icon={icon} color={color} size={18} />}
          <Text
            color={color}
            className={mergeClassNames('shrink text-center font-bold', !isCompact && 'text-lg')}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
