import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { MAX_QUANTITY } from '@/domain/allocation';
import type { AllocationFields } from '@/domain/allocationForm';
import type { DuplicateResolution } from '@/domain/applyAllocationEdit';
import { useFormatter } from '@/hooks/useFormatter';

export interface Duplicate {
  fields: AllocationFields;
  existingQuantity: number;
}

interface Props {
  duplicate: Duplicate;
  /** A message states the whole quantity of an account, so replacing is its first choice. */
  isFromMessage: boolean;
  onResolve: (resolution: DuplicateResolution) => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate: { fields, existingQuantity },
  isFromMessage,
  onResolve,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const totalQuantity = existingQuantity + fields.quantity;

  return (
    <BottomSheet
      title={t('duplicate.title')}
      description={t('duplicate.description', {
        name: fields.nameText,
        brokerage: fields.brokerage,
        shares: formatShares(existingQuantity),
      })}
      onClose={onClose}
    >
      {totalQuantity > MAX_QUANTITY && <InlineMessage message={t('duplicate.overLimit')} />}
      <View className="gap-2">
        {isFromMessage && (
          <Button
            label={t(fields.quantity === existingQuantity ? 'duplicate.keep' : 'duplicate.replace', {
              shares: formatShares(fields.quantity),
            })}
            onPress={() => onResolve('replace')}
          />
        )}
        <Button
          variant={isFromMessage ? 'tinted' : 'primary'}
          label={t('duplicate.add', { shares: formatShares(totalQuantity) })}
          isDisabled={totalQuantity > MAX_QUANTITY}
          onPress={() => onResolve('add')}
        />
        <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
