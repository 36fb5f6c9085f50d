import type { KstDate } from '../../kst';
import type { PersonalData } from '../../personalData';
import { getSoldQuantity, type Sale } from '../../sale';
import type { ReviewRequest, SaleExecution, UnknownStockSale } from '../classification';
import { hasDifferentAccount, selectAccountAllocations } from './accounts';
import { countNewShares } from './countNewShares';
import type { Decision } from './decision';
import type { StockRecords } from './findStockRecords';

interface SaleContext extends StockRecords {
  data: PersonalData;
  date: KstDate;
  /** True when the same text was captured at another time. */
  isRepeatedText: boolean;
}

/** A larger manual sale at the same price can be the sum of several executions. */
function repeatsManualSale({ quantity, unitPrice }: SaleExecution, sale: Sale): boolean {
  if (sale.source !== 'manual' || sale.orderNumber !== null) return false;
  return sale.quantity === quantity || (sale.unitPrice === unitPrice && sale.quantity > quantity);
}

function decideExecution(message: SaleExecution, context: SaleContext): Decision {
  const { data, stockAllocations, pendingAllocations, date } = context;
  const [allocation, ...otherAllocations] = selectAccountAllocations(
    data.allocations,
    message,
    stockAllocations,
  );
  const mayBePendingHolder = pendingAllocations.some(
    (capture) =>
      capture.reason === 'unknownHolder' &&
      capture.parsedBrokerage === message.brokerage &&
      !hasDifferentAccount(capture, message),
  );
  if (!allocation || otherAllocations.length > 0 || mayBePendingHolder) {
    return { action: 'requestReview', reason: 'unknownHolder' };
  }

  const sales = data.sales.filter(({ allocationId }) => allocationId === allocation.id);
  const mayRestateEarlierSale = sales.some(
    (sale) => sale.date < date && sale.quantity === message.quantity && sale.unitPrice === message.unitPrice,
  );
  if (mayRestateEarlierSale) return { action: 'requestReview', reason: 'ambiguous' };

  const sameDaySales = sales.filter((sale) => sale.date === date);
  if (sameDaySales.some((sale) => repeatsManualSale(message, sale))) {
    return { action: 'requestReview', reason: 'repeatsManualSale' };
  }
  const quantity = countNewShares(message, sameDaySales);
  if (quantity === null) return { action: 'requestReview', reason: 'ambiguous' };
  if (quantity === 0) return { action: 'keepRecords' };
  if (getSoldQuantity(sales, allocation.id) + quantity > allocation.quantity) {
    return { action: 'requestReview', reason: 'exceedsHolding' };
  }
  return { action: 'addSale', message, allocationId: allocation.id, quantity };
}

type SaleMessage = SaleExecution | ReviewRequest | UnknownStockSale;

function decideSaleMessage(message: SaleMessage, context: SaleContext): Decision {
  if (message.kind === 'needsReview') return { action: 'requestReview', reason: message.reason };
  if (message.reviewReason !== null) return { action: 'requestReview', reason: message.reviewReason };
  if (context.isRepeatedText) return { action: 'requestReview', reason: 'repeatedText' };
  return message.kind === 'sale'
    ? decideExecution(message, context)
    : { action: 'requestReview', reason: 'noMatch' };
}

/**
 * A sale is ignored when no shares of its stock remain, unless it repeats the manual entry that sold them.
 * Shares in the inbox count, and so do those at another brokerage, which can have been transferred.
 */
export function decideSale(message: SaleMessage, context: SaleContext): Decision {
  const { data, stockAllocations, otherBrokerageAllocations, pendingAllocations } = context;
  const decision = decideSaleMessage(message, context);
  if (decision.action !== 'requestReview' || decision.reason === 'repeatsManualSale') return decision;
  const heldAllocations = [...stockAllocations, ...otherBrokerageAllocations].filter(
    ({ id, quantity }) => getSoldQuantity(data.sales, id) < quantity,
  );
  const [holding] = [...heldAllocations, ...pendingAllocations];
  return holding ? { ...decision, heldStockName: holding.nameText } : { action: 'ignore' };
}
