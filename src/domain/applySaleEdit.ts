import { findUnmatchedCapture, resolveCapture } from './capture/capturedMessage';
import { upsertById } from './collections';
import type { OfferingIndex } from './offering';
import type { PersonalData } from './personalData';
import { calculateSaleTax, getSoldQuantity, type Sale } from './sale';
import type { SaleFields } from './saleForm';

export interface SaleEdit {
  /** An unknown id creates the sale, so repeating an edit creates nothing twice. */
  saleId: string;
  fields: SaleFields;
  /** The inbox item that this edit resolves. */
  captureId?: string;
}

export type SaleEditResult =
  { status: 'applied'; data: PersonalData } | { status: 'exceedsHolding'; availableQuantity: number };

export function applySaleEdit(
  data: PersonalData,
  { saleId, fields, captureId }: SaleEdit,
  offeringIndex: OfferingIndex,
): SaleEditResult {
  const { offerPrice, subscriptionFee, tax, ...saleFields } = fields;
  const allocation = data.allocations.find(({ id }) => id === fields.allocationId);
  if (!allocation) return { status: 'exceedsHolding', availableQuantity: 0 };

  const original = data.sales.find(({ id }) => id === saleId);
  const otherSales = data.sales.filter((sale) => sale !== original);
  const availableQuantity = allocation.quantity - getSoldQuantity(otherSales, allocation.id);
  if (fields.quantity > availableQuantity) return { status: 'exceedsHolding', availableQuantity };

  const offering = offeringIndex.get(allocation.offeringId);
  const capture = findUnmatchedCapture(data.captures, captureId);
  const sale: Sale = {
    id: saleId,
    source: capture ? 'auto' : 'manual',
    orderNumber: capture?.orderNumber ?? null,
    ...original,
    ...saleFields,
    tax: tax ?? calculateSaleTax(fields, offering?.market),
  };
  const editedAllocation = {
    ...allocation,
    offerPrice: offerPrice === offering?.finalPrice ? null : offerPrice,
    subscriptionFee,
  };
  return {
    status: 'applied',
    data: {
      ...data,
      sales: upsertById(data.sales, sale),
      allocations: upsertById(data.allocations, editedAllocation),
      captures: capture ? resolveCapture(data.captures, capture.id, 'matched') : data.captures,
    },
  };
}
