import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import type { UnmatchedCapture } from '@/domain/capture/capturedMessage';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { joinParts } from '@/lib/joinParts';
import { dismissCapture } from '@/services/capture/dismissals';
import { CaptureText } from './CaptureText';

function getActionKey({
  messageType,
  reason,
  offeringId,
}: UnmatchedCapture): 'reviewSale' | 'chooseHolder' | 'assign' | 'review' {
  if (messageType === 'sale') return 'reviewSale';
  if (reason === 'unknownHolder') return 'chooseHolder';
  return offeringId === null ? 'assign' : 'review';
}

export function CaptureCard({ capture }: { capture: UnmatchedCapture }): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatInstant } = useFormatter();
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const { id, parsedName, parsedQuantity, parsedBrokerage, receivedAt } = capture;
  const isSale = capture.messageType === 'sale';
  const isZeroAllocation = !isSale && parsedQuantity === 0;
  const formHref = { pathname: isSale ? '/sale' : '/allocation', params: { captureId: id } };

  const confirmDismissal = useAction((context) => {
    setIsConfirmingDismissal(false);
    return dismissCapture(context, id);
  });

  return (
    <Card className="gap-3 p-4">
      <ListRow
        leading={<IconTile icon={isSale ? HandCoins : MessageCircle} color="warning" />}
        title={joinParts([
          parsedName ?? t('inbox.unknownStock'),
          parsedQuantity !== null && formatShares(parsedQuantity),
        ])}
        caption={joinParts([parsedBrokerage, formatInstant(receivedAt)])}
        className="min-h-0 p-0"
      />
      <CaptureText capture={capture} />
      {isZeroAllocation && <InlineMessage color="warning" message={t('inbox.zeroQuantity')} />}
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('inbox.dismiss')}
          onPress={() => setIsConfirmingDismissal(true)}
          className="min-w-24"
        />
        <Button
          isCompact
          label={isZeroAllocation ? t('returns.openMyIpos') : t(`inbox.actions.${getActionKey(capture)}`)}
          onPress={() => (isZeroAllocation ? router.dismissTo('/my-ipos') : router.navigate(formHref))}
          className="flex-1"
        />
      </View>
      {isConfirmingDismissal && (
        <ConfirmSheet
          title={t('inbox.dismissTitle')}
          description={t('inbox.dismissDescription')}
          confirmLabel={t('inbox.confirmDismiss')}
          onConfirm={confirmDismissal}
          onCancel={() => setIsConfirmingDismissal(false)}
        />
      )}
    </Card>
  );
}
