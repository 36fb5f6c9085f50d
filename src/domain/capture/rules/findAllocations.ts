import type { Allocation } from '../../allocation';
import type { Offering } from '../../offering';
import type { MessageFields } from '../classification';
import { listNameKeys } from '../matchOfferings';
import { normalizeStockName } from '../normalizeStockName';

/**
 * Returns every holder's allocation of the message's stock at its brokerage: first those of
 * `matchedOfferings`, then free-text allocations of the same name.
 */
export function findAllocations(
  allocations: Allocation[],
  { brokerage, nameKeys }: MessageFields,
  matchedOfferings: Offering[],
): Allocation[] {
  const stockNameKeys = matchedOfferings.length > 0 ? matchedOfferings.flatMap(listNameKeys) : nameKeys;
  const candidates = allocations.filter(
    (allocation) => brokerage === null || allocation.brokerage === brokerage,
  );
  return [
    ...candidates.filter(({ offeringId }) => matchedOfferings.some(({ id }) => id === offeringId)),
    ...candidates.filter(
      ({ offeringId, nameText }) =>
        offeringId === null && stockNameKeys.includes(normalizeStockName(nameText)),
    ),
  ];
}
