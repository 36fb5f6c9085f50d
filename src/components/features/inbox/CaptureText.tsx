import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import type { UnmatchedCapture } from '@/domain/capture/capturedMessage';

/** The message and the reason why it was not registered automatically. */
export function CaptureText({ capture }: { capture: UnmatchedCapture }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="rounded-tile bg-inset p-3">
        <Text selectable color="secondary" className="text-sm">
          {capture.rawText}
        </Text>
      </View>
      <InlineMessage color="warning" message={t(`inbox.reasons.${capture.reason}`)} />
    </View>
  );
}
