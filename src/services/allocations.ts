import {
  applyAllocationEdit,
  type AllocationEdit,
  type AllocationEditResult,
} from '@/domain/applyAllocationEdit';
import type { AppContext } from './appContext';
import { reconcileAlerts } from './reconcileAlerts';
import { updatePersonalData } from './updatePersonalData';

export async function saveAllocation(
  context: AppContext,
  edit: AllocationEdit,
): Promise<AllocationEditResult> {
  const editResult = await context.personalStore.runTransaction(async (data, write) => {
    const result = applyAllocationEdit(data, edit, new Date());
    if (result.status === 'applied') await write(result.data);
    return result;
  });
  await reconcileAlerts(context);
  return editResult;
}

/** Also deletes the allocation's sales. Its captures remain, so that their messages stay known. */
export function deleteAllocation(context: AppContext, allocationId: string): Promise<void> {
  return updatePersonalData(context, (data) => ({
    ...data,
    allocations: data.allocations.filter(({ id }) => id !== allocationId),
    sales: data.sales.filter((sale) => sale.allocationId !== allocationId),
  }));
}
