import type { ReviewReason } from './capturedMessage';
import type { ParsedMessage } from './parsing/parsedMessage';

/** Everything that was read from a message. `stockName` is the name in the catalogue once an offering matches. */
export interface MessageFields extends ParsedMessage {
  offeringId: string | null;
}

type MatchedFields = MessageFields & {
  offeringId: string;
  stockName: string;
  brokerage: string;
  quantity: number;
};

export type AllocationResult = MatchedFields & { kind: 'allocation' | 'zeroAllocation' };
export type SaleExecution = MatchedFields & { kind: 'sale'; unitPrice: number };
export type ReviewRequest = MessageFields & { kind: 'needsReview'; reason: ReviewReason };
/** The sale of a stock outside the catalogue, which matters only if a free-text allocation has its name. */
export type UnknownStockSale = MessageFields & { kind: 'ignored'; reason: 'unknownStock' };

export type BrokerageMessage = AllocationResult | SaleExecution | ReviewRequest | UnknownStockSale;

export type Classification =
  BrokerageMessage | { kind: 'ignored'; reason: 'otherApp' | 'hiddenContent' | 'unrelated' };

export function isBrokerageMessage(classification: Classification): classification is BrokerageMessage {
  return 'messageType' in classification;
}
