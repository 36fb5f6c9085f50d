import { createAllocation, getStockKey, getUniquenessKey, MAX_QUANTITY, type Allocation } from './allocation';
import type { AllocationFields } from './allocationForm';
import { findUnmatchedCapture, resolveCapture, type UnmatchedCapture } from './capture/capturedMessage';
import { upsertById } from './collections';
import type { PersonalData } from './personalData';
import { getSoldQuantity } from './sale';

export type DuplicateResolution = 'add' | 'replace';

export interface AllocationEdit {
  /** An unknown id creates the allocation, so repeating an edit creates nothing twice. */
  allocationId: string;
  fields: AllocationFields;
  /** The inbox item that this edit resolves. */
  captureId?: string;
  /** What to do with the quantity of an existing row for the same stock, brokerage and holder. */
  duplicateResolution?: DuplicateResolution;
}

export type AllocationEditResult =
  | { status: 'applied'; data: PersonalData }
  | { status: 'duplicate'; existingQuantity: number }
  | { status: 'belowSoldQuantity'; soldQuantity: number };

function buildEditedAllocation(
  original: Allocation | undefined,
  { allocationId, fields }: AllocationEdit,
  capture: UnmatchedCapture | undefined,
  now: Date,
): Allocation {
  if (!original) {
    const allocation = createAllocation({ id: allocationId, ...fields }, now);
    if (!capture) return allocation;
    return {
      ...allocation,
      source: 'auto',
      sourceMessageHash: capture.hash,
      maskedAccount: capture.maskedAccount,
    };
  }
  const isOtherOffering = original.offeringId !== null && getStockKey(original) !== getStockKey(fields);
  return {
    ...original,
    ...fields,
    offerPrice: isOtherOffering ? null : original.offerPrice,
    maskedAccount: original.brokerage === fields.brokerage ? original.maskedAccount : null,
    updatedAt: now.toISOString(),
  };
}

function mergeAllocations(
  existing: Allocation,
  edited: Allocation,
  resolution: DuplicateResolution,
): Allocation {
  const memos = new Set([existing.memo, edited.memo].filter(Boolean));
  return {
    ...existing,
    quantity: resolution === 'add' ? existing.quantity + edited.quantity : edited.quantity,
    memo: [...memos].join('\n') || null,
    offerPrice: existing.offerPrice ?? edited.offerPrice,
    maskedAccount: existing.maskedAccount ?? edited.maskedAccount,
    updatedAt: edited.updatedAt,
  };
}

export function applyAllocationEdit(
  data: PersonalData,
  edit: AllocationEdit,
  now: Date,
): AllocationEditResult {
  const { allocationId, captureId, duplicateResolution } = edit;
  const capture = findUnmatchedCapture(data.captures, captureId);
  const original = data.allocations.find(({ id }) => id === allocationId);
  const otherAllocations = data.allocations.filter((allocation) => allocation !== original);
  let allocation = buildEditedAllocation(original, edit, capture, now);
  let { allocations, sales } = data;

  const uniquenessKey = getUniquenessKey(allocation);
  const duplicate = otherAllocations.find((other) => getUniquenessKey(other) === uniquenessKey);
  if (duplicate) {
    const merged = duplicateResolution && mergeAllocations(duplicate, allocation, duplicateResolution);
    if (!merged || merged.quantity > MAX_QUANTITY) {
      return { status: 'duplicate', existingQuantity: duplicate.quantity };
    }
    allocation = merged;
    allocations = otherAllocations;
    sales = sales.map((sale) =>
      sale.allocationId === allocationId ? { ...sale, allocationId: duplicate.id } : sale,
    );
  }

  const soldQuantity = getSoldQuantity(sales, allocation.id);
  if (allocation.quantity < soldQuantity) return { status: 'belowSoldQuantity', soldQuantity };

  const captures = capture ? resolveCapture(data.captures, capture.id, 'matched') : data.captures;
  return {
    status: 'applied',
    data: { ...data, allocations: upsertById(allocations, allocation), sales, captures },
  };
}
