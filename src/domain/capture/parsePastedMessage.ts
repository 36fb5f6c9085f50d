import { toKstDate } from '../kst';
import type { Offering } from '../offering';
import { matchOfferings } from './matchOfferings';
import { parseMessage } from './parsing/parseMessage';

export const MAX_PASTE_LENGTH = 5000;

export type PasteResult =
  | { status: 'tooLong' }
  | { status: 'unrecognized' }
  | { status: 'zeroAllocation' }
  | {
      status: 'parsed';
      offeringId: string | null;
      stockName: string | null;
      brokerage: string | null;
      quantity: number | null;
    };

/** Reads the fields of the Allocation form. The user confirms them, so sender and age are not checked. */
export function parsePastedMessage(text: string, offerings: Offering[], now: Date): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) return { status: 'tooLong' };
  // The line break marks a final number without a unit as complete.
  const message = parseMessage(`${text}\n`);
  if (message?.messageType !== 'allocation') return { status: 'unrecognized' };
  const { nameKeys, brokerage, quantity } = message;
  if (quantity === 0) return { status: 'zeroAllocation' };

  const matches = matchOfferings(nameKeys, offerings, toKstDate(now));
  const offering = matches.length === 1 ? matches[0] : undefined;
  const stockName = offering?.name ?? message.stockName;
  if (stockName === null && brokerage === null && quantity === null) return { status: 'unrecognized' };
  return { status: 'parsed', offeringId: offering?.id ?? null, stockName, brokerage, quantity };
}
