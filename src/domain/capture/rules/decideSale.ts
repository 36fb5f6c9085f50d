import type { Allocation } from '../../allocation';
import type { KstDate } from '../../kst';
import type { PersonalData } from '../../personalData';
import { getSoldQuantity, type Sale } from '../../sale';
import type { ReviewRequest, SaleExecution, UnknownStockSale } from '../classification';
import { selectAccountAllocations } from './accounts';
import { countNewShares } from './countNewShares';
import type { Decision } from './decision';

interface SaleContext {
  data: PersonalData;
  /** The allocations of the message's stock at its brokerage. */
  stockAllocations: Allocation[];
  date: KstDate;
  /** True when the same text was captured at another time. */
  isRepeatedText: boolean;
}

/** A larger manual sale at the same price can be the sum of several executions. */
function repeatsManualSale({ quantity, unitPrice }: SaleExecution, sale: Sale): boolean {
  if (sale.source !== 'manual' || sale.orderNumber !== null) return false;
  return sale.quantity === quantity || (sale.unitPrice === unitPrice && sale.quantity > quantity);
}

function decideExecution(message: SaleExecution, { data, stockAllocations, date }: SaleContext): Decision {
  const [allocation, secondAllocation] = selectAccountAllocations(
    data.allocations,
    message,
    stockAllocations,
  );
  if (!allocation || secondAllocation) return { action: 'requestReview', reason: 'unknownHolder' };

  const sales = data.sales.filter(({ allocationId }) => allocationId === allocation.id);
  const mayRestateEarlierSale = sales.some(
    (sale) => sale.date < date && sale.quantity === message.quantity && sale.unitPrice === message.unitPrice,
  );
  if (mayRestateEarlierSale) return { action: 'requestReview', reason: 'ambiguous' };

  const sameDaySales = sales.filter((sale) => sale.date === date);
  if (sameDaySales.some((sale) => repeatsManualSale(message, sale))) {
    return { action: 'requestReview', reason: 'repeatsManualSale' };
  }
  // Brokerages can reuse an order number on another day.
  const orderSales = sameDaySales.filter(({ orderNumber }) => orderNumber === message.orderNumber);
  const quantity = countNewShares(message, orderSales);
  if (quantity === null) return { action: 'requestReview', reason: 'ambiguous' };
  if (quantity === 0) return { action: 'keepRecords' };
  if (getSoldQuantity(sales, allocation.id) + quantity > allocation.quantity) {
    return { action: 'requestReview', reason: 'exceedsHolding' };
  }
  return { action: 'addSale', message, allocationId: allocation.id, quantity };
}

type SaleMessage = SaleExecution | ReviewRequest | UnknownStockSale;

function decideHeldStock(message: SaleMessage, context: SaleContext): Decision {
  if (message.kind === 'needsReview') return { action: 'requestReview', reason: message.reason };
  if (message.reviewReason !== null) return { action: 'requestReview', reason: message.reviewReason };
  if (context.isRepeatedText) return { action: 'requestReview', reason: 'repeatedText' };
  return message.kind === 'sale'
    ? decideExecution(message, context)
    : { action: 'requestReview', reason: 'noMatch' };
}

/** A sale of a stock with no remaining shares is ignored, unless it repeats the manual entry that sold them. */
export function decideSale(message: SaleMessage, context: SaleContext): Decision {
  const { data, stockAllocations } = context;
  const decision = decideHeldStock(message, context);
  if (decision.action !== 'requestReview' || decision.reason === 'repeatsManualSale') return decision;
  const heldAllocation = stockAllocations.find(
    ({ id, quantity }) => getSoldQuantity(data.sales, id) < quantity,
  );
  return heldAllocation ? { ...decision, heldStockName: heldAllocation.nameText } : { action: 'ignore' };
}
