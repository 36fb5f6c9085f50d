import {
  applyAllocationEdit,
  type AllocationEdit,
  type AllocationEditResult,
} from '@/domain/applyAllocationEdit';
import type { AppContext } from './appContext';
import { runReconciledTransaction } from './reconcileAlerts';
import { updatePersonalData } from './updatePersonalData';

export function saveAllocation(context: AppContext, edit: AllocationEdit): Promise<AllocationEditResult> {
  return runReconciledTransaction(context, async (data, write) => {
    const result = applyAllocationEdit(data, edit, new Date());
    if (result.status === 'applied') await write(result.data);
    return result;
  });
}

/** Also deletes the allocation's sales. Its captures remain, so that their messages stay known. */
export function deleteAllocation(context: AppContext, allocationId: string): Promise<void> {
  return updatePersonalData(context, (data) => ({
    ...data,
    allocations: data.allocations.filter(({ id }) => id !== allocationId),
    sales: data.sales.filter((sale) => sale.allocationId !== allocationId),
  }));
}
