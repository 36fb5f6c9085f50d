import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorToken;
  /** Shown beside the title, or under it when there is no room. */
  badges?: ReactNode;
  caption?: string;
  captionLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  titleColor,
  badges,
  caption,
  captionLineCount,
  leading,
  trailing,
  hasChevron,
  onPress,
  className,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const rowClassName = mergeClassNames('min-h-12 flex-row items-center gap-3 px-4 py-3', className);
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text color={titleColor} className="max-w-full font-semibold">
            {title}
          </Text>
          {badges}
        </View>
        {caption ? (
          <Text color="muted" numberOfLines={captionLineCount} className="text-sm">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <View className="-mx-1">
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={rowClassName} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
