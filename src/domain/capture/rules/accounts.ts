import type { Allocation } from '../../allocation';
import type { MessageFields } from '../classification';

type MaskedAccount = Pick<MessageFields, 'maskedAccount'>;
type AccountFields = Pick<MessageFields, 'brokerage' | 'maskedAccount'>;

/** False when either account is unknown. */
export function hasDifferentAccount(left: MaskedAccount, right: MaskedAccount): boolean {
  if (left.maskedAccount === null || right.maskedAccount === null) return false;
  return left.maskedAccount.replace(/-/g, '') !== right.maskedAccount.replace(/-/g, '');
}

/** Returns the distinct holders of `allocations`. Null is the user. */
export function listHolderIds(allocations: Allocation[]): (string | null)[] {
  return [...new Set(allocations.map(({ holderId }) => holderId))];
}

/** Returns the holders whose allocations have the message's brokerage and masked account. */
export function listAccountHolderIds(allocations: Allocation[], message: AccountFields): (string | null)[] {
  if (message.maskedAccount === null) return [];
  return listHolderIds(
    allocations.filter(
      (allocation) =>
        allocation.brokerage === message.brokerage &&
        allocation.maskedAccount !== null &&
        !hasDifferentAccount(allocation, message),
    ),
  );
}

/** Returns those of `stockAllocations` that the message's account does not rule out. */
export function selectAccountAllocations(
  allocations: Allocation[],
  message: AccountFields,
  stockAllocations: Allocation[],
): Allocation[] {
  const holderIds = listAccountHolderIds(allocations, message);
  return stockAllocations.filter(
    (allocation) =>
      !hasDifferentAccount(allocation, message) &&
      (holderIds.length === 0 || holderIds.includes(allocation.holderId)),
  );
}
