import * as z from 'zod';
import type { OfferingIndex } from './offering';
import { leadMinutesSchema } from './settings';

export const MAX_QUANTITY = 1_000_000;
export const MAX_NAME_LENGTH = 60;
const DEFAULT_SUBSCRIPTION_FEE = 2_000;

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);

export const allocationSchema = z.object({
  id: z.string(),
  offeringId: z.string().nullable(),
  nameText: z.string(),
  brokerage: z.string(),
  /** Null for the user's own account. */
  holderId: z.string().nullable(),
  maskedAccount: z.string().nullable(),
  quantity: quantitySchema,
  /** KRW per share as the user entered it. Null means the catalogue's final price. */
  offerPrice: z.int().positive().nullable(),
  subscriptionFee: z.int().nonnegative(),
  source: z.enum(['auto', 'manual']),
  sourceMessageHash: z.string().nullable(),
  memo: z.string().nullable(),
  alertLeadMinutes: leadMinutesSchema,
  /** Written only by reconcileAlerts. */
  scheduledAlertIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Allocation = z.infer<typeof allocationSchema>;

type AllocationIdentity = Pick<Allocation, 'offeringId' | 'nameText' | 'brokerage' | 'holderId'>;
type RequiredFields = AllocationIdentity & Pick<Allocation, 'id' | 'quantity' | 'alertLeadMinutes'>;

export function createAllocation(fields: RequiredFields & Partial<Allocation>, now: Date): Allocation {
  return {
    maskedAccount: null,
    offerPrice: null,
    subscriptionFee: DEFAULT_SUBSCRIPTION_FEE,
    source: 'manual',
    sourceMessageHash: null,
    memo: null,
    scheduledAlertIds: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

/** Identifies the stock of an allocation: its offering, or else its free-text name. */
export function getStockKey({ offeringId, nameText }: Pick<Allocation, 'offeringId' | 'nameText'>): string {
  return offeringId ?? `name:${nameText.replace(/\s/g, '').toLowerCase()}`;
}

/** At most one allocation may have each key. */
export function getUniquenessKey(allocation: AllocationIdentity): string {
  return `${getStockKey(allocation)}\n${allocation.brokerage}\n${allocation.holderId}`;
}

/** Returns the price that the user entered, or else the catalogue's. Null means unknown. */
export function getOfferPrice(
  { offerPrice, offeringId }: Allocation,
  offeringIndex: OfferingIndex,
): number | null {
  return offerPrice ?? offeringIndex.get(offeringId)?.finalPrice ?? null;
}

export function getStockName({ offeringId, nameText }: Allocation, offeringIndex: OfferingIndex): string {
  return offeringIndex.get(offeringId)?.name ?? nameText;
}
