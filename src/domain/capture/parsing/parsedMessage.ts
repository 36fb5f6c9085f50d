import type { ReviewReason } from '../capturedMessage';

/** What a sell-execution message says about its order. */
export interface OrderProgress {
  orderedQuantity: number | null;
  /** The shares executed so far for the order, including those of this message. */
  cumulativeQuantity: number | null;
  isComplete: boolean;
  hasAveragePrice: boolean;
}

/** The result of the allocation parser or the sale parser. */
export interface ParsedContent {
  messageType: 'allocation' | 'sale';
  /** Zero means that nothing was allotted. */
  quantity: number | null;
  unitPrice: number | null;
  /** True when the label of `unitPrice` is also used for the total amount. */
  priceMayBeTotal: boolean;
  orderProgress: OrderProgress | null;
  /** Why the text alone rules out an automatic record. */
  reviewReason: ReviewReason | null;
  /** The text without its footnotes and promotions. */
  statement: string;
}

export interface ParsedMessage extends ParsedContent {
  /** The whole normalized text. */
  text: string;
  /** The value of the stock name field. Null when the name has no label. */
  stockName: string | null;
  /** The name keys of `stockName`, or else of every phrase that could be an unlabelled name. */
  nameKeys: string[];
  /** The brokerage in the message's heading, which is not necessarily its sender. */
  brokerage: string | null;
  maskedAccount: string | null;
  orderNumber: string | null;
}
