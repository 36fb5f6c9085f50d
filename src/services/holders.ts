import { upsertById } from '@/domain/collections';
import type { Holder } from '@/domain/personalData';
import type { AppContext } from './appContext';
import { updatePersonalData } from './updatePersonalData';

export function saveHolder(context: AppContext, holder: Holder): Promise<void> {
  return updatePersonalData(context, (data) => ({ ...data, holders: upsertById(data.holders, holder) }));
}

/** A holder with allocations is kept, since deleting or reassigning them would change the user's records. */
export function deleteHolder({ personalStore }: AppContext, holderId: string): Promise<'deleted' | 'inUse'> {
  return personalStore.runTransaction(async (data, write) => {
    if (data.allocations.some((allocation) => allocation.holderId === holderId)) return 'inUse';
    await write({ ...data, holders: data.holders.filter(({ id }) => id !== holderId) });
    return 'deleted';
  });
}
