import { sumBy } from '../../collections';
import type { Sale } from '../../sale';
import type { SaleExecution } from '../classification';

type Execution = Pick<SaleExecution, 'quantity' | 'unitPrice' | 'orderNumber' | 'orderProgress'>;

/**
 * Returns how many of the execution's shares are not yet recorded, or null when that is uncertain.
 * `orderSales` are the allocation's sales of the same day with the same order number, or with none.
 */
export function countNewShares(
  { quantity, unitPrice, orderNumber, orderProgress }: Execution,
  orderSales: Sale[],
): number | null {
  const recordedQuantity = sumBy(orderSales, (sale) => sale.quantity);
  if (recordedQuantity === 0 || orderProgress === null) return quantity;

  const { orderedQuantity, cumulativeQuantity } = orderProgress;
  const isComplete = orderProgress.isComplete || quantity === orderedQuantity;
  const executedTotal = cumulativeQuantity ?? (isComplete ? orderedQuantity : null);
  const mayIncludeRecordedShares =
    quantity >= recordedQuantity && (executedTotal === null ? isComplete : executedTotal === quantity);

  // Without an order number, the recorded sales can also belong to other orders.
  if (orderNumber === null) return mayIncludeRecordedShares ? null : quantity;
  if (executedTotal === null) {
    const exceedsOrder = recordedQuantity + quantity > (orderedQuantity ?? Infinity);
    return mayIncludeRecordedShares || exceedsOrder ? null : quantity;
  }
  if (recordedQuantity + quantity <= executedTotal) return quantity;
  if (recordedQuantity === (orderedQuantity ?? executedTotal)) return 0;

  // A summary with a different price can state either the average or the last execution's price.
  const hasSamePrice = orderSales.every((sale) => sale.unitPrice === unitPrice);
  return executedTotal > recordedQuantity && hasSamePrice ? executedTotal - recordedQuantity : null;
}
