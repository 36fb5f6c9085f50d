import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AllocationFields } from '@/domain/allocationForm';
import type { DuplicateResolution } from '@/domain/applyAllocationEdit';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useToast } from '@/hooks/useToast';
import { deleteAllocation, saveAllocation } from '@/services/allocations';
import type { AllocationDraft } from '@/services/createAllocationDraft';
import type { Duplicate } from './DuplicateSheet';

interface AllocationActions {
  submitFields: (fields: AllocationFields, duplicateResolution?: DuplicateResolution) => Promise<void>;
  confirmDeletion: () => Promise<void>;
  /** Set while a save waits for the user to resolve a duplicate. */
  duplicate: Duplicate | null;
  cancelDuplicate: () => void;
}

export function useAllocationActions(
  { allocationId, capture }: AllocationDraft,
  leaveGuard: LeaveGuard,
): AllocationActions {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const showToast = useToast();
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  function returnToMyIpos(message: string): void {
    leaveGuard.leaveScreenOnce(() => router.dismissTo('/my-ipos'));
    showToast({ tone: 'success', message });
  }

  const submitFields = useAction(
    async (context, fields: AllocationFields, duplicateResolution?: DuplicateResolution) => {
      setDuplicate(null);
      const result = await saveAllocation(context, {
        allocationId,
        fields,
        captureId: capture?.id,
        duplicateResolution,
      });
      switch (result.status) {
        case 'applied':
          return returnToMyIpos(t('common.saved'));
        case 'duplicate':
          return setDuplicate({ fields, existingQuantity: result.existingQuantity });
        case 'belowSoldQuantity':
          return showToast({
            tone: 'danger',
            message: t('validation.belowSold', { shares: formatShares(result.soldQuantity) }),
          });
      }
    },
  );

  const confirmDeletion = useAction(async (context) => {
    await deleteAllocation(context, allocationId);
    returnToMyIpos(t('common.deleted'));
  });

  return { submitFields, confirmDeletion, duplicate, cancelDuplicate: () => setDuplicate(null) };
}
