import { findKnownBrokerage } from '../brokerages';
import { toKstDate } from '../kst';
import type { Offering } from '../offering';
import { listNameKeys, MATCH_WINDOW_DAYS, matchOfferings } from './matchOfferings';
import { findUnknownWords } from './parsing/findUnknownWords';
import { parseMessage } from './parsing/parseMessage';

export const MAX_PASTE_LENGTH = 5000;

/** An SMS can start with its sender's name, after a carrier's prefix such as `[Web발신]`. */
const FIRST_WORD = /^(?:\[[^\]]{1,6}발신\]\s*)?([가-힣A-Za-z]+)/;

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

/** A recent offering takes priority over an older one of the same name. */
function findOffering(nameKeys: string[], offerings: Offering[], now: Date): Offering | undefined {
  return [MATCH_WINDOW_DAYS, Infinity]
    .map((windowDays) => matchOfferings(nameKeys, offerings, toKstDate(now), windowDays))
    .find((matches) => matches.length === 1)?.[0];
}

/** Reads the fields of the Allocation form. The user confirms them, so sender and age are not checked. */
export function parsePastedMessage(text: string, offerings: Offering[], now: Date): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) return { status: 'tooLong' };
  // The line break marks a final number without a unit as complete.
  const message = parseMessage(`${text}\n`);
  if (message?.messageType !== 'allocation') return { status: 'unrecognized' };
  const offering = findOffering(message.nameKeys, offerings, now);
  const unknownWords = findUnknownWords(message, offering ? listNameKeys(offering) : message.nameKeys);
  const quantity = message.reviewReason === 'ambiguous' || unknownWords.length > 0 ? null : message.quantity;
  if (quantity === 0) return { status: 'zeroAllocation' };

  const brokerage = message.brokerage ?? findKnownBrokerage(FIRST_WORD.exec(text.trim())?.[1] ?? '') ?? null;
  const stockName = offering?.name ?? message.stockName;
  if (stockName === null && brokerage === null && quantity === null) return { status: 'unrecognized' };
  return { status: 'parsed', offeringId: offering?.id ?? null, stockName, brokerage, quantity };
}
