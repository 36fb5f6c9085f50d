import { useMemo } from 'react';
import { listHoldings, type Holding } from '@/domain/allocationGroups';
import { listRealizedSales, type RealizedSale } from '@/domain/returns';
import { useOfferingIndex, usePersonalData } from './useStores';

export function useHoldings(): Holding[] {
  const allocations = usePersonalData((data) => data.allocations);
  const sales = usePersonalData((data) => data.sales);
  const offeringIndex = useOfferingIndex();
  return useMemo(() => listHoldings(allocations, sales, offeringIndex), [allocations, sales, offeringIndex]);
}

export function useRealizedSales(): RealizedSale[] {
  const allocations = usePersonalData((data) => data.allocations);
  const sales = usePersonalData((data) => data.sales);
  const offeringIndex = useOfferingIndex();
  return useMemo(
    () => listRealizedSales(allocations, sales, offeringIndex),
    [allocations, sales, offeringIndex],
  );
}
