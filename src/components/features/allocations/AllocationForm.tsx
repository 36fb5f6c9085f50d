import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CaptureText } from '@/components/features/inbox/CaptureText';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { allocationFormSchema } from '@/domain/allocationForm';
import { parseIntegerInput, toIntegerInput } from '@/domain/numberInput';
import { getSoldQuantity } from '@/domain/sale';
import { useFormatter } from '@/hooks/useFormatter';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOfferingIndex, usePersonalData } from '@/hooks/useStores';
import { AS_USER_INPUT } from '@/lib/forms';
import type { AllocationDraft } from '@/services/createAllocationDraft';
import { AllocationFormFields } from './AllocationFormFields';
import { AllocationSales } from './AllocationSales';
import { DuplicateSheet } from './DuplicateSheet';
import { PasteSheet, type PastedFields } from './PasteSheet';
import { useAllocationActions } from './useAllocationActions';

export function AllocationForm({
  draft,
  startsWithPaste,
}: {
  draft: AllocationDraft;
  startsWithPaste: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const offeringIndex = useOfferingIndex();
  const { allocationId, original, capture } = draft;
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(startsWithPaste);
  const [isFromMessage, setIsFromMessage] = useState(capture !== undefined);

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(allocationFormSchema),
    defaultValues: draft.values,
    mode: 'onChange',
  });
  const leaveGuard = useLeaveGuard(formState.isDirty);
  const { submitFields, confirmDeletion, duplicate, cancelDuplicate } = useAllocationActions(
    draft,
    leaveGuard,
  );

  const soldQuantity = usePersonalData(({ sales }) => getSoldQuantity(sales, allocationId));
  const isBelowSold = (parseIntegerInput(useWatch({ control, name: 'quantity' })) ?? 0) < soldQuantity;

  // A merge of two rows can leave a memo above the limit, which must not disable Save without a message.
  useEffect(() => void trigger('memo'), [trigger]);

  function fillFromMessage({ offeringId, stockName, brokerage, quantity }: PastedFields): void {
    const nameText = offeringIndex.get(offeringId)?.name ?? stockName;
    if (nameText !== null) setValue('stock', { offeringId, nameText }, AS_USER_INPUT);
    if (brokerage !== null) setValue('brokerage', brokerage, AS_USER_INPUT);
    if (quantity !== null) setValue('quantity', toIntegerInput(quantity), AS_USER_INPUT);
    setIsFromMessage(true);
    setIsPasteSheetOpen(false);
  }

  return (
    <FormScreen
      title={t(original ? 'allocation.editTitle' : 'allocation.addTitle')}
      canSave={formState.isValid && !isBelowSold}
      onSave={handleSubmit((fields) => submitFields(fields))}
      leaveGuard={leaveGuard}
      deletion={
        original && {
          title: t('allocation.deleteTitle'),
          description: t(soldQuantity > 0 ? 'allocation.deleteWithSales' : 'allocation.deleteDescription'),
          onConfirm: confirmDeletion,
        }
      }
    >
      {!original && !capture && (
        <Button
          isCompact
          variant="tinted"
          icon={ClipboardPaste}
          label={t('paste.title')}
          onPress={() => setIsPasteSheetOpen(true)}
        />
      )}
      <AllocationFormFields
        control={control}
        draft={draft}
        quantityError={
          isBelowSold ? t('validation.belowSold', { shares: formatShares(soldQuantity) }) : undefined
        }
      />
      {capture && <CaptureText capture={capture} />}
      {original && <AllocationSales allocation={original} />}

      {isPasteSheetOpen && <PasteSheet onFill={fillFromMessage} onClose={() => setIsPasteSheetOpen(false)} />}
      {duplicate && (
        <DuplicateSheet
          duplicate={duplicate}
          isFromMessage={isFromMessage}
          onResolve={(resolution) => submitFields(duplicate.fields, resolution)}
          onClose={cancelDuplicate}
        />
      )}
    </FormScreen>
  );
}
