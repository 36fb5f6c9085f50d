import { applySaleEdit, type SaleEdit, type SaleEditResult } from '@/domain/applySaleEdit';
import { getOfferingIndex } from '@/domain/offering';
import type { AppContext } from './appContext';

export async function saveSale(
  { personalStore, catalogueStore }: AppContext,
  edit: SaleEdit,
): Promise<SaleEditResult> {
  const { offerings } = await catalogueStore.read();
  return personalStore.runTransaction(async (data, write) => {
    const result = applySaleEdit(data, edit, getOfferingIndex(offerings));
    if (result.status === 'applied') await write(result.data);
    return result;
  });
}

export function deleteSale({ personalStore }: AppContext, saleId: string): Promise<void> {
  return personalStore.update((data) => ({ ...data, sales: data.sales.filter(({ id }) => id !== saleId) }));
}
