import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CaptureText } from '@/components/features/inbox/CaptureText';
import { FormScreen } from '@/components/layout/FormScreen';
import type { Holding } from '@/domain/allocationGroups';
import { parseIntegerInput } from '@/domain/numberInput';
import { isBeforeListing } from '@/domain/offering';
import { getAllocationValues, saleFormSchema, type SaleFields } from '@/domain/saleForm';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOfferingIndex } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { AS_USER_INPUT } from '@/lib/forms';
import type { SaleDraft } from '@/services/createSaleDraft';
import { deleteSale, saveSale } from '@/services/sales';
import { SaleAllocationField } from './SaleAllocationField';
import { SaleAmountFields } from './SaleAmountFields';
import { SaleDateField } from './SaleDateField';
import { SalePreview } from './SalePreview';

export function SaleForm({ draft }: { draft: SaleDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const showToast = useToast();
  const offeringIndex = useOfferingIndex();
  const { saleId, candidates, original, capture } = draft;

  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(saleFormSchema),
    defaultValues: draft.values,
    mode: 'onChange',
  });
  const leaveGuard = useLeaveGuard(formState.isDirty);
  const dateField = useController({ control, name: 'date' }).field;
  const values = useWatch({ control });
  const validFields = saleFormSchema.safeParse(values).data;
  const holding = candidates.find(({ allocation }) => allocation.id === values.allocationId);
  const exceedsHolding =
    holding !== undefined && (parseIntegerInput(values.quantity ?? '') ?? 0) > holding.remainingQuantity;
  const offering = holding && offeringIndex.get(holding.allocation.offeringId);

  function describeExcess(availableQuantity: number): string {
    return t('validation.exceedsHolding', { shares: formatShares(availableQuantity) });
  }

  function selectHolding({ allocation }: Holding): void {
    const { allocationId, offerPrice, subscriptionFee } = getAllocationValues(allocation, offeringIndex);
    setValue('allocationId', allocationId, AS_USER_INPUT);
    setValue('offerPrice', offerPrice, AS_USER_INPUT);
    setValue('subscriptionFee', subscriptionFee, AS_USER_INPUT);
  }

  function closeForm(message: string): void {
    leaveGuard.leaveScreenOnce(() => router.back());
    showToast({ tone: 'success', message });
  }

  const submitFields = useAction(async (context, fields: SaleFields) => {
    const result = await saveSale(context, { saleId, fields, captureId: capture?.id });
    if (result.status === 'applied') closeForm(t('common.saved'));
    else showToast({ tone: 'danger', message: describeExcess(result.availableQuantity) });
  });

  const confirmDeletion = useAction(async (context) => {
    await deleteSale(context, saleId);
    closeForm(t('common.deleted'));
  });

  return (
    <FormScreen
      title={t(original ? 'sale.editTitle' : 'sale.record')}
      canSave={formState.isValid && !exceedsHolding && !isBeforeListing(dateField.value, offering)}
      onSave={handleSubmit((fields) => submitFields(fields))}
      leaveGuard={leaveGuard}
      deletion={
        original && {
          title: t('sale.deleteTitle'),
          description: t('sale.deleteDescription'),
          onConfirm: confirmDeletion,
        }
      }
    >
      <SaleAllocationField candidates={candidates} value={holding} onChange={selectHolding} />
      <SaleDateField offering={offering} value={dateField.value} onChange={dateField.onChange} />
      <SaleAmountFields
        control={control}
        market={offering?.market}
        quantityError={exceedsHolding ? describeExcess(holding.remainingQuantity) : undefined}
      />
      {validFields && <SalePreview edit={{ saleId, fields: validFields }} />}
      {capture && <CaptureText capture={capture} />}
    </FormScreen>
  );
}
