import type { Allocation } from '../../allocation';
import type { Offering } from '../../offering';
import type { PersonalData } from '../../personalData';
import { isUnmatched, type UnmatchedCapture } from '../capturedMessage';
import type { MessageFields } from '../classification';
import { listNameKeys } from '../matchOfferings';
import { normalizeStockName } from '../normalizeStockName';

type StockReference = Pick<Allocation, 'offeringId' | 'nameText'>;

/** The user's records of a message's stock. */
export interface StockRecords {
  /** Every holder's allocation at the message's brokerage. */
  stockAllocations: Allocation[];
  otherBrokerageAllocations: Allocation[];
  /** The allocation messages that are still in the inbox. */
  pendingAllocations: (UnmatchedCapture & StockReference)[];
}

/** Each list has first the records of `matchedOfferings`, then the free-text records of the same name. */
export function findStockRecords(
  data: PersonalData,
  { brokerage, nameKeys }: MessageFields,
  matchedOfferings: Offering[],
): StockRecords {
  const stockNameKeys = matchedOfferings.length > 0 ? matchedOfferings.flatMap(listNameKeys) : nameKeys;
  const selectStock = <T extends StockReference>(records: T[]): T[] => [
    ...records.filter(({ offeringId }) => matchedOfferings.some(({ id }) => id === offeringId)),
    ...records.filter(
      ({ offeringId, nameText }) =>
        offeringId === null && stockNameKeys.includes(normalizeStockName(nameText)),
    ),
  ];
  const allocations = selectStock(data.allocations);
  const isAtBrokerage = (allocation: Allocation): boolean =>
    brokerage === null || allocation.brokerage === brokerage;
  const captures = data.captures
    .filter(isUnmatched)
    .filter(({ messageType }) => messageType === 'allocation');
  return {
    stockAllocations: allocations.filter(isAtBrokerage),
    otherBrokerageAllocations: allocations.filter((allocation) => !isAtBrokerage(allocation)),
    pendingAllocations: selectStock(
      captures.map((capture) => ({ ...capture, nameText: capture.parsedName ?? '' })),
    ),
  };
}
