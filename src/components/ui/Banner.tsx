import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '@/lib/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TintedView } from './TintedView';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  message: string;
  color?: ColorToken;
  /** Makes the whole banner a button. Do not combine with `onDismiss` or `children`. */
  onPress?: () => void;
  onDismiss?: () => void;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Banner({
  icon,
  message,
  color = 'secondary',
  onPress,
  onDismiss,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const banner = (
    <TintedView color={color} className="rounded-control px-3.5">
      <View className="min-h-11 flex-row items-center gap-2.5">
        <Icon icon={icon} color={color} size={18} />
        <Text color={color} className="flex-1 py-3 font-semibold text-sm">
          {message}
        </Text>
        {onPress && <Icon icon={ChevronRight} color={color} size={18} />}
        {onDismiss && (
          <IconButton
            icon={X}
            color={color}
            label={t('actions.dismiss')}
            onPress={onDismiss}
            className="-mr-3"
          />
        )}
      </View>
      {children && <View className="flex-row gap-2 pb-3">{children}</View>}
    </TintedView>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{banner}</Touchable> : banner;
}
