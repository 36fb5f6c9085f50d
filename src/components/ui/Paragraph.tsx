import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A titled paragraph inside a card. */
export function Paragraph({
  icon,
  title,
  text,
}: {
  icon: LucideIcon;
  title: string;
  text: string;
}): ReactNode {
  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <IconTile icon={icon} size="small" />
        <Text role="heading" className="flex-1 font-bold">
          {title}
        </Text>
      </View>
      <Text color="secondary" className="leading-6">
        {text}
      </Text>
    </View>
  );
}
