import type { Allocation } from '../../allocation';
import type { PersonalData } from '../../personalData';
import type { AllocationResult } from '../classification';
import {
  hasDifferentAccount,
  listAccountHolderIds,
  listHolderIds,
  selectAccountAllocations,
} from './accounts';
import type { Decision } from './decision';

/** Returns the holders to whom the message could belong. It is empty for an account that nobody is known to hold. */
function listPossibleHolderIds(
  { allocations, holders }: PersonalData,
  message: AllocationResult,
  stockAllocations: Allocation[],
): (string | null)[] {
  const accountHolderIds = listAccountHolderIds(allocations, message);
  if (accountHolderIds.length > 0) return accountHolderIds;

  const brokerageAllocations = allocations.filter(({ brokerage }) => brokerage === message.brokerage);
  const isNewAccount = brokerageAllocations.some((allocation) => hasDifferentAccount(allocation, message));
  if (isNewAccount && holders.length > 0) return [];

  const holderIds = listHolderIds(brokerageAllocations);
  // The first message about a stock can always be the user's own.
  return stockAllocations.length > 0 ? holderIds : [...new Set([null, ...holderIds])];
}

/** The quantity never changes. An equal one supplies the offering and the account where they are missing. */
function decideLaterMessage(allocation: Allocation, message: AllocationResult): Decision {
  if (hasDifferentAccount(allocation, message)) return { action: 'requestReview', reason: 'unknownHolder' };
  if (allocation.quantity !== message.quantity) {
    return { action: 'requestReview', reason: 'quantityMismatch' };
  }

  const { offeringId } = message;
  const maskedAccount = allocation.maskedAccount ?? message.maskedAccount;
  if (allocation.offeringId === offeringId && allocation.maskedAccount === maskedAccount) {
    return { action: 'keepRecords' };
  }
  return { action: 'updateAllocation', allocation: { ...allocation, offeringId, maskedAccount } };
}

function decideZeroAllocation(
  data: PersonalData,
  message: AllocationResult,
  stockAllocations: Allocation[],
): Decision {
  if (selectAccountAllocations(data.allocations, message, stockAllocations).length > 0) {
    return { action: 'requestReview', reason: 'quantityMismatch' };
  }
  const hasNotice = data.notices.some(
    (notice) =>
      notice.kind === 'zeroAllocation' &&
      notice.stockName === message.stockName &&
      notice.brokerage === message.brokerage,
  );
  return hasNotice ? { action: 'keepRecords' } : { action: 'addZeroNotice', message };
}

/** `stockAllocations` are the allocations of the message's stock at its brokerage. */
export function decideAllocation(
  data: PersonalData,
  message: AllocationResult,
  stockAllocations: Allocation[],
): Decision {
  if (message.kind === 'zeroAllocation') return decideZeroAllocation(data, message, stockAllocations);

  const decisions = listPossibleHolderIds(data, message, stockAllocations).map((holderId): Decision => {
    const allocation = stockAllocations.find((candidate) => candidate.holderId === holderId);
    return allocation
      ? decideLaterMessage(allocation, message)
      : { action: 'addAllocation', message, holderId };
  });
  const [decision] = decisions;
  // The holder is irrelevant when the message changes nothing for any of them.
  const isCertain = decisions.length === 1 || decisions.every(({ action }) => action === 'keepRecords');
  return decision && isCertain ? decision : { action: 'requestReview', reason: 'unknownHolder' };
}
