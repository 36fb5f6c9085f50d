import { sumBy } from '../../collections';
import type { Sale } from '../../sale';
import type { SaleExecution } from '../classification';

type Execution = Pick<SaleExecution, 'quantity' | 'unitPrice' | 'orderNumber' | 'orderProgress'>;

/**
 * Returns how many of the execution's shares are not yet recorded, or null when that is uncertain.
 * `sameDaySales` are the allocation's sales of that day: brokerages can reuse an order number on another.
 */
export function countNewShares(
  { quantity, unitPrice, orderNumber, orderProgress }: Execution,
  sameDaySales: Sale[],
): number | null {
  // A sale can belong to the execution's order unless both have an order number and the numbers differ.
  const orderSales = sameDaySales.filter(
    (sale) => orderNumber === null || [orderNumber, null].includes(sale.orderNumber),
  );
  const isOneOrder = orderNumber !== null && orderSales.every((sale) => sale.orderNumber !== null);
  const recordedQuantity = sumBy(orderSales, (sale) => sale.quantity);
  if (recordedQuantity === 0 || orderProgress === null) return quantity;

  const { orderedQuantity, cumulativeQuantity, hasAveragePrice } = orderProgress;
  const isComplete = orderProgress.isComplete || quantity === orderedQuantity;
  const executedTotal = cumulativeQuantity ?? (isComplete ? orderedQuantity : null);
  if (recordedQuantity + quantity <= (executedTotal ?? 0)) return quantity;

  if (!isOneOrder || executedTotal === null) {
    const describesOrder =
      isComplete || hasAveragePrice || (!isOneOrder && (executedTotal ?? orderedQuantity) !== null);
    const mayBeRunningTotal =
      describesOrder && orderSales.some((sale) => sale.quantity <= (executedTotal ?? quantity));
    const exceedsOrder = isOneOrder && recordedQuantity + quantity > (orderedQuantity ?? Infinity);
    return mayBeRunningTotal || exceedsOrder ? null : quantity;
  }
  if (recordedQuantity === (orderedQuantity ?? executedTotal)) return 0;

  // A summary with a different price can state either the average or the last execution's price.
  const hasSamePrice = orderSales.every((sale) => sale.unitPrice === unitPrice);
  return executedTotal > recordedQuantity && hasSamePrice ? executedTotal - recordedQuantity : null;
}
