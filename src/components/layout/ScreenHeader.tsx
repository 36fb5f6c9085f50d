import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  title?: string;
  leaveAction?: 'back' | 'close';
  action?: ReactNode;
}

export function ScreenHeader({ title, leaveAction = 'back', action }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-1.5">
      <IconButton
        icon={leaveAction === 'back' ? ChevronLeft : X}
        label={t(`actions.${leaveAction}`)}
        onPress={() => router.back()}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" numberOfLines={1} className="text-center font-bold text-lg">
            {title}
          </Text>
        )}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}
