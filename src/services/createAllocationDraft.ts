import type { Allocation } from '@/domain/allocation';
import type { AllocationFormValues } from '@/domain/allocationForm';
import { findUnmatchedCapture, type UnmatchedCapture } from '@/domain/capture/capturedMessage';
import { listAccountHolderIds } from '@/domain/capture/rules/accounts';
import { toIntegerInput } from '@/domain/numberInput';
import { getOfferingIndex } from '@/domain/offering';
import type { AppContext } from './appContext';

export type AllocationDraftSource = { allocationId?: string; offeringId?: string; captureId?: string };

export interface AllocationDraft {
  allocationId: string;
  values: AllocationFormValues;
  original?: Allocation;
  capture?: UnmatchedCapture;
}

/** Returns undefined when the user must choose. */
function findCaptureHolderId(
  allocations: Allocation[],
  capture: UnmatchedCapture,
): string | null | undefined {
  const holderIds = listAccountHolderIds(allocations, { ...capture, brokerage: capture.parsedBrokerage });
  if (capture.reason === 'unknownHolder' || holderIds.length > 1) return undefined;
  if (holderIds.length === 1) return holderIds[0];
  const hasFamilyAccount = allocations.some(
    ({ brokerage, holderId }) => brokerage === capture.parsedBrokerage && holderId !== null,
  );
  return hasFamilyAccount ? undefined : null;
}

/** Returns the form's initial state, or null when `source` names a record that does not exist. */
export function createAllocationDraft(
  context: AppContext,
  source: AllocationDraftSource,
): AllocationDraft | null {
  const { allocations, captures, settings } = context.personalStore.state.getState().data;

  if (source.allocationId !== undefined) {
    const original = allocations.find(({ id }) => id === source.allocationId);
    if (!original) return null;
    const { id, offeringId, nameText, brokerage, holderId, quantity, alertLeadMinutes, memo } = original;
    const stock = { offeringId, nameText };
    const values = {
      stock,
      brokerage,
      holderId,
      quantity: toIntegerInput(quantity),
      alertLeadMinutes,
      memo: memo ?? '',
    };
    return { allocationId: id, values, original };
  }

  const capture = findUnmatchedCapture(captures, source.captureId);
  if (source.captureId !== undefined && !capture) return null;
  const offeringIndex = getOfferingIndex(context.catalogueStore.state.getState().data.offerings);
  const offering = offeringIndex.get(capture?.offeringId ?? source.offeringId ?? null);
  const values = {
    stock: { offeringId: offering?.id ?? null, nameText: offering?.name ?? capture?.parsedName ?? '' },
    brokerage: capture?.parsedBrokerage ?? '',
    holderId: capture ? findCaptureHolderId(allocations, capture) : null,
    quantity: toIntegerInput(capture?.parsedQuantity),
    alertLeadMinutes: settings.defaultLeadMinutes,
    memo: '',
  };
  return { allocationId: context.cryptoProvider.generateId(), values, capture };
}
